import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { REQUEST_STATUS_NAMES, type RequestStatus } from '@domain/request';

const TONES: Record<RequestStatus, Tone> = {
  new: 'neutral',
  inProgress: 'neutral',
  needsInfo: 'warning',
  done: 'success',
  rejected: 'danger',
};

export function StatusBadge({ status }: { status: RequestStatus }): ReactNode {
  return <Badge label={useFormat().pick(REQUEST_STATUS_NAMES[status])} tone={TONES[status]} />;
}
