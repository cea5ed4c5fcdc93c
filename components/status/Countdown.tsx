import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { useFormat } from '@/lib/i18n';

import { Column, Icon, Row, Text } from '../ui';

/** Time that is running out. As a timer, it is read on request and not every second. */
export function Countdown({ label, seconds }: { label: string; seconds: number }): ReactNode {
  const format = useFormat();
  const ink = seconds < 60 ? 'danger' : 'navy';
  return (
    <Row accessible role="timer">
      <Icon glyph={Timer} color={ink} />
      <Column grow>
        <Text color="muted">{label}</Text>
      </Column>
      <Text variant="bar" color={ink} figures>
        {format.countdown(seconds)}
      </Text>
    </Row>
  );
}
