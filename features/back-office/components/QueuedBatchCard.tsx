import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Divider, Icon, ListRow, Row, Text } from '@/components/ui';
import { KindIcon } from '@/features/activity';
import { ChangeFacts, lineFullName } from '@/features/lines';
import { useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { space } from '@/lib/theme';
import { CHANGE_NAMES } from '@domain/change-wording';

import type { QueuedBatch } from '../api';
import { useStrings } from '../locales';
import { type QueuedBatchProps, QueuedOperations } from './QueuedOperations';

function WhatWasAsked({ batch }: { batch: QueuedBatch }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { monthlyDifference, oneTimeFee } = batch.price;
  const price = [
    monthlyDifference !== 0 &&
      t('changes.monthly', { amount: format.money(monthlyDifference, { signed: true }) }),
    oneTimeFee !== 0 && t('changes.once', { amount: format.money(oneTimeFee) }),
  ].filter(Boolean);
  return (
    <>
      <Text variant="strong" selectable>
        {batch.line ? lineFullName(batch.line) : common('numbers', { count: batch.lineCount })}
      </Text>
      <ChangeFacts before={batch.before} after={batch.after} />
      {price.length > 0 && (
        <Text variant="caption" color="muted">
          {price.join(' · ')}
        </Text>
      )}
    </>
  );
}

export function QueuedBatchCard({ batch, onSettle }: QueuedBatchProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const { wide } = useLayout();
  const [open, setOpen] = useState(false);
  const name = format.pick(CHANGE_NAMES[batch.kind]);

  return (
    <Card
      role="group"
      aria-label={`${name}, ${batch.company}`}
      style={!batch.line && styles.listing}
    >
      <Column gap="md" style={wide && styles.beside}>
        <Row top gap="md" grow={wide}>
          <KindIcon kind={batch.kind} />
          <Column grow>
            <Text variant="strong" color="navy" level={2}>
              {name}
            </Text>
            <Text weight="medium">{batch.company}</Text>
            <Text variant="caption" color="muted">
              {format.recent(batch.at)} · {batch.author}
            </Text>
          </Column>
        </Row>
        <Column gap="xs" grow={wide}>
          <WhatWasAsked batch={batch} />
        </Column>
        <Row wrap style={wide && styles.verdicts}>
          {(['failed', 'done'] as const).map((state) => (
            <Button
              key={state}
              small
              variant={state === 'done' ? 'primary' : 'outline'}
              label={t(`changes.${state}.${batch.pendingCount > 1 ? 'all' : 'one'}`)}
              disabled={!online}
              onPress={() => onSettle({ state, batch })}
              style={styles.verdict}
            />
          ))}
        </Row>
      </Column>
      {!batch.line && (
        <Column gap="xs">
          <Divider />
          <ListRow
            title={t('changes.oneByOne')}
            value={t('changes.left', { pending: batch.pendingCount, total: batch.lineCount })}
            accessory={<Icon glyph={open ? ChevronUp : ChevronDown} size={18} color="accent" />}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
          {open && <QueuedOperations batch={batch} onSettle={onSettle} />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  listing: { paddingBottom: space.sm },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  verdicts: { width: 290 },
  verdict: { flexGrow: 1, minWidth: 110 },
});
