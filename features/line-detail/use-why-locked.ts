import { useOnline } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import type { Line } from '@domain/line';

import { useStrings } from './locales';

/** Why the line's settings cannot be changed just now, if they cannot. */
export function useWhyLocked({ status }: Line): string | undefined {
  const t = useStrings();
  const common = useCommonStrings();
  if (!useOnline()) return common('offline.noChanges');
  return status === 'active' ? undefined : t(`locked.${status}`);
}
