import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { ChangeFacts, lineFullName, OperationBadge, STATE_TONES } from '@/features/lines';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { radius, space } from '@/lib/theme';
import { formatAccountNumber } from '@domain/account';
import { operationStateSchema } from '@domain/change';
import { FACT_NAMES } from '@domain/change-wording';

import type { ActivityEntry } from '../api';
import { useStrings } from '../locales';
import { useKindName } from '../use-kind-name';
import { KindIcon } from './KindIcon';

interface EntryProps {
  entry: ActivityEntry;
}

function addressOf(entry: ActivityEntry): string | null {
  if (entry.kind === 'threshold') return `/accounts/${entry.account.id}`;
  if (entry.kind === 'feed') return entry.line.closed ? null : `/numbers/${entry.line.id}`;
  return `/activity/${entry.id}`;
}

/** What was changed: an account, a number, or how many numbers. */
function useSubject(entry: ActivityEntry): string {
  const common = useCommonStrings();
  const format = useFormat();
  if (entry.kind === 'threshold') {
    const number = formatAccountNumber(entry.account.accountNumber);
    return `${format.pick(FACT_NAMES.accountNumber)} ${number}`;
  }
  if (entry.kind === 'feed') return lineFullName(entry.line);
  const { line, lineCount, fileName } = entry;
  return [
    line && lineFullName(line),
    lineCount > 1 && common('numbers', { count: lineCount }),
    fileName,
  ]
    .filter(Boolean)
    .join(' · ');
}

function Difference({ entry }: EntryProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  if (entry.kind === 'threshold') {
    const [before, after] = [entry.before, entry.after].map(({ threshold }) =>
      threshold === null ? t('off') : format.money(threshold),
    );
    return (
      <Text color="muted">
        {t('warnBelow')}: {before} → <Text weight="medium">{after}</Text>
      </Text>
    );
  }
  return (
    <>
      <ChangeFacts before={entry.before} after={entry.after} />
      {entry.kind !== 'feed' && entry.error && (
        <Text variant="caption" color="danger">
          {entry.error}
        </Text>
      )}
    </>
  );
}

function Result({ entry }: EntryProps): ReactNode {
  const t = useStrings();
  if (!('counts' in entry)) return <OperationBadge state="done" />;
  const states = operationStateSchema.options.filter((state) => entry.counts[state] > 0);
  return states.map((state) =>
    states.length === 1 ? (
      <OperationBadge key={state} state={state} />
    ) : (
      <Badge
        key={state}
        tone={STATE_TONES[state]}
        label={t(`counts.${state}`, { count: entry.counts[state] })}
      />
    ),
  );
}

export function EntryRow({ entry }: EntryProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const kindName = useKindName();
  const subject = useSubject(entry);
  const { wide } = useLayout();
  const href = addressOf(entry);

  const heading = (
    <Column style={[styles.heading, wide && styles.what]}>
      <Text variant="strong" color="navy">
        {kindName(entry.kind)}
      </Text>
      <Text variant="caption">{subject}</Text>
    </Column>
  );
  const stamp = (
    <Text variant="caption" color="muted" style={wide && styles.who}>
      {format.date(entry.at, 'time')} · {entry.author ?? t('operator')}
    </Text>
  );
  const result = (
    <Row wrap gap="xs" style={wide ? styles.result : styles.shrinking}>
      <Result entry={entry} />
    </Row>
  );

  const content = (
    <Row gap="md" top={!wide}>
      <KindIcon kind={entry.kind} />
      {wide ? (
        <Row grow gap="lg">
          {heading}
          <Column gap="xs" style={styles.difference}>
            <Difference entry={entry} />
          </Column>
          {stamp}
          {result}
        </Row>
      ) : (
        <Column grow gap="xs">
          {heading}
          <Difference entry={entry} />
          <Row spread wrap gap="xs">
            {stamp}
            {result}
          </Row>
        </Column>
      )}
      <View style={styles.chevron}>
        {href && <Icon glyph={ChevronRight} size={18} color="accent" />}
      </View>
    </Row>
  );

  return href ? (
    <Touchable href={href} feedback="tint" style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.bar,
  },
  heading: { gap: 2 },
  what: { flex: 4 },
  difference: { flex: 5 },
  who: { flex: 2.5 },
  result: { width: 150, justifyContent: 'flex-end' },
  shrinking: { flexShrink: 1 },
  chevron: { width: 18 },
});
