import { useLanguage } from '@/lib/i18n';
import { CHANGE_NAMES } from '@domain/change-wording';

import type { EntryKind } from './api';
import { useStrings } from './locales';

export function useKindName(): (kind: EntryKind) => string {
  const t = useStrings();
  const language = useLanguage();
  return (kind) => (kind === 'threshold' ? t('threshold') : CHANGE_NAMES[kind][language]);
}
