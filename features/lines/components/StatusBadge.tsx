import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import type { OperationState } from '@domain/change';
import { OPERATION_STATE_NAMES } from '@domain/change-wording';
import { type LineStatus, STATUS_NAMES } from '@domain/line';

export const STATUS_TONES: Record<LineStatus, Tone> = {
  active: 'success',
  suspended: 'neutral',
  pending: 'warning',
  blocked: 'danger',
};

export const STATE_TONES: Record<OperationState, Tone> = {
  pending: 'warning',
  done: 'success',
  failed: 'danger',
};

export function StatusBadge({ status }: { status: LineStatus }): ReactNode {
  return <Badge label={STATUS_NAMES[status][useLanguage()]} tone={STATUS_TONES[status]} />;
}

export function OperationBadge({ state }: { state: OperationState }): ReactNode {
  return <Badge label={OPERATION_STATE_NAMES[state][useLanguage()]} tone={STATE_TONES[state]} />;
}
