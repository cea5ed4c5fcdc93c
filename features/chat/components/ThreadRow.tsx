import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import type { ThreadSummary } from '@domain/message';

import { useStrings } from '../locales';

interface ThreadRowProps {
  thread: ThreadSummary;
  open: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, open, onPress }: ThreadRowProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { companyName, waitingSince, last } = thread;
  const text = last.text.replace(/\s+/g, ' ') || t('inbox.image');
  return (
    <Touchable
      aria-current={open}
      feedback={open ? 'fade' : 'tint'}
      onPress={onPress}
      style={[styles.row, open && styles.open]}
    >
      <Text variant="strong" color="navy" numberOfLines={2}>
        {companyName}
      </Text>
      <Text color={waitingSince ? 'text' : 'muted'} numberOfLines={2}>
        {last.author === 'operator' ? t('inbox.reply', { text }) : text}
      </Text>
      <Row spread>
        <Text variant="caption" color="muted">
          {format.recent(waitingSince ?? last.at)}
        </Text>
        {waitingSince && <Badge tone="warning" label={t('inbox.unanswered')} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  open: { borderColor: colors.navy, backgroundColor: colors.selected },
});
