import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useProfile } from '@/context/session';
import { StoredImage } from '@/features/attachments';
import { useFormat } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { CHAT_BUCKET } from '@domain/message';

import { useStrings } from '../locales';
import { isSent, type TimelineItem } from '../timeline';
import { HeldImage, Trouble } from './UnsentParts';

export const Bubble = memo(function Bubble({ message }: Pick<TimelineItem, 'message'>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { id, role } = useProfile();

  const sent = isSent(message);
  const mine = message.authorId === id;
  const ourSide = !sent || (message.author === 'coordinator') === (role === 'coordinator');
  const state = sent ? 'sent' : message.failure ? 'failed' : 'sending';
  // An unsent message may have waited since before the day mark above it.
  const time = sent ? format.date(message.at, 'time') : format.recent(message.at);

  return (
    <Column role="article" gap="xs" style={ourSide ? styles.end : styles.start}>
      {sent && message.image && (
        <StoredImage file={{ bucket: CHAT_BUCKET, ...message.image }} style={styles.picture} />
      )}
      {!sent && message.image && <HeldImage image={message.image} style={styles.picture} />}
      {message.text !== '' && (
        <View style={[styles.bubble, ourSide ? styles.ours : styles.theirs]}>
          <Text selectable color={ourSide ? 'onNavy' : 'text'}>
            {message.text}
          </Text>
        </View>
      )}
      <Row gap="xs" style={styles.caption}>
        <Text variant="caption" color="muted" align={ourSide ? 'right' : undefined}>
          {sent && !mine ? `${message.authorName ?? t('support')} · ${time}` : `${time} ·`}
        </Text>
        {mine && (
          <Text
            variant="caption"
            color={state === 'failed' ? 'danger' : 'muted'}
            aria-live="polite"
          >
            {t(`states.${state}`)}
          </Text>
        )}
      </Row>
      {!sent && <Trouble message={message} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel + space.xs,
  },
  ours: { borderBottomRightRadius: radius.input, backgroundColor: colors.navy },
  theirs: { borderBottomLeftRadius: radius.input, backgroundColor: colors.tint },
  picture: {
    width: 220,
    height: 165,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.panel,
  },
  caption: { maxWidth: '100%' },
});
