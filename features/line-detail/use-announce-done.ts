import { useEffect, useRef } from 'react';

import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { CHANGE_NAMES } from '@domain/change-wording';

import type { RecentOperation } from './api';
import { useStrings } from './locales';

const NEWS_MS = 60_000;

/** Says so when the operator confirms a change to the open line. */
export function useAnnounceDone(operations: RecentOperation[] | undefined): void {
  const t = useStrings();
  const format = useFormat();
  const known = useRef<string[]>(null);

  useEffect(() => {
    if (!operations) return;
    const done = operations.filter(({ state }) => state === 'done');
    const news = done.find(
      ({ id, at }) =>
        known.current?.includes(id) === false && serverNow() - Date.parse(at) < NEWS_MS,
    );
    known.current = done.map(({ id }) => id);
    if (news) showToast(t('result.done', { change: format.pick(CHANGE_NAMES[news.type]) }));
  }, [operations, format, t]);
}
