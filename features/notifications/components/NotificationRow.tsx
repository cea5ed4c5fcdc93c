import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { refresh } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { colors, radius, space, tones } from '@/lib/theme';
import type { Notification } from '@domain/notification';
import { type WordedNotice, wordNotice } from '@domain/notification-wording';

import { markRead } from '../api';
import { CATEGORY_ICONS } from '../icons';
import { useStrings } from '../locales';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { id, category, notice, path, at, unread } = notification;
  const { title, lines, tone }: WordedNotice = notice
    ? wordNotice(notice, format.language)
    : { title: t(`categories.${category}`), lines: [], tone: 'neutral' };

  function open(): void {
    // Offline it still opens its subject, and stays unread.
    if (unread) markRead(id, id).then(refresh, () => undefined);
  }

  return (
    <Touchable href={path} feedback="tint" onPress={open} style={styles.row}>
      <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
        <Icon glyph={CATEGORY_ICONS[category]} color={tones[tone].ink} />
      </View>
      <Column grow style={styles.words}>
        <Text weight={unread ? 'bold' : 'medium'} color="navy">
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} numberOfLines={3}>
            {line}
          </Text>
        ))}
        <Text variant="caption" color="muted">
          {format.recent(at)}
        </Text>
      </Column>
      <View style={styles.mark}>
        {unread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.bar,
    outlineOffset: -2,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  words: { gap: 2 },
  mark: { width: 10, paddingTop: 5 },
  dot: { height: 10, borderRadius: radius.bar, backgroundColor: colors.accent },
});
