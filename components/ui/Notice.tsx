import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/lib/platform/use-announcement';
import { radius, space, type Tone, tones } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, Glyph> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ReactNode;
}

export function Notice({ text, title, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { ink, ground } = tones[tone];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon glyph={icon ?? TONE_ICONS[tone]} size={18} color={ink} />
      <Column grow>
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'body'} weight="medium" color={ink}>
          {text}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.panel },
});
