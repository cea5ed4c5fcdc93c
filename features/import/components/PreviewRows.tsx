import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text } from '@/components/ui';
import { ChangeFacts } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { colors, space } from '@/lib/theme';
import { FACT_NAMES } from '@domain/change-wording';
import { formatPhone } from '@domain/phone';
import { Refusal } from '@domain/refusal';

import { NOTE_FIELDS, type NoteField } from '../columns';
import { useStrings } from '../locales';
import type { BadRow, RowChange } from '../plan';

interface RowFrameProps {
  row: number;
  number: string;
  edited?: boolean;
  children: ReactNode;
}

/** A table row when wide, and a block under its number on a phone. */
function RowFrame({ row, number, edited, children }: RowFrameProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const title = (
    <Column gap="xs" style={styles.title}>
      <Text variant="strong" color="navy" figures numberOfLines={2}>
        {number}
      </Text>
      {edited && <Badge tone="warning" label={t('preview.edited')} />}
    </Column>
  );
  return useLayout().wide ? (
    <Row gap="lg" style={styles.row}>
      <Text color="muted" figures style={styles.rowNumber}>
        {format.count(row)}
      </Text>
      <Column style={styles.number}>{title}</Column>
      {children}
    </Row>
  ) : (
    <Column gap="xs" style={styles.row}>
      <Row spread top>
        {title}
        <Text variant="caption" color="muted" style={styles.rowName}>
          {t('preview.rowNumber', { row })}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

/** "Old → new", or the value alone where it stays. */
function NoteCell({ change, field }: { change: RowChange; field: NoteField }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [before, after] = [change.line[field], change.notes[field]].map((value) =>
    typeof value === 'number' ? format.money(value) : value,
  );
  return (
    <Column grow>
      <Text color="muted">
        {before ?? (after ? t('preview.unset') : '—')}
        {after && ' → '}
        {after && <Text variant="strong">{after}</Text>}
      </Text>
    </Column>
  );
}

export function ChangeRow({ change, edited }: { change: RowChange; edited: boolean }): ReactNode {
  const { row, line, notes } = change;
  const { wide } = useLayout();
  return (
    <RowFrame row={row} number={formatPhone(line.msisdn)} edited={edited}>
      {wide ? (
        NOTE_FIELDS.map((field) => <NoteCell key={field} change={change} field={field} />)
      ) : (
        <ChangeFacts before={pick(line, NOTE_FIELDS)} after={notes} />
      )}
    </RowFrame>
  );
}

export function ErrorRow({ badRow }: { badRow: BadRow }): ReactNode {
  const format = useFormat();
  const { wide } = useLayout();
  return (
    <RowFrame row={badRow.row} number={badRow.number || '—'}>
      <Column gap="xs" grow={wide}>
        {badRow.causes.map(({ code, cell, otherRow }) => (
          <Column key={cell?.field ?? code}>
            {cell && (
              <Text color="muted" numberOfLines={2}>
                {format.pick(FACT_NAMES[cell.field])}: {cell.text}
              </Text>
            )}
            <Text color="danger" weight="medium">
              {format.error(new Refusal(422, code, { otherRow }))}
            </Text>
          </Column>
        ))}
      </Column>
    </RowFrame>
  );
}

export function TableHead({ ofErrors }: { ofErrors: boolean }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const rest = ofErrors
    ? [t('preview.cause')]
    : NOTE_FIELDS.map((it) => format.pick(FACT_NAMES[it]));
  const widths = [styles.rowNumber, styles.number];
  return (
    <Row gap="lg" style={[styles.row, styles.head]}>
      {[t('preview.row'), format.pick(FACT_NAMES.msisdn), ...rest].map((name, index) => (
        <Text key={name} variant="label" color="navy" style={widths[index] ?? styles.share}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  head: { borderBottomColor: colors.navy },
  title: { alignItems: 'flex-start', flexShrink: 1 },
  rowName: { flexShrink: 0, paddingTop: 2 },
  rowNumber: { width: 56 },
  number: { width: 160 },
  share: { flex: 1 },
});
