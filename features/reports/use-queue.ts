import { useNavigation } from 'expo-router';

import { type Task, useWrite } from '@/lib/data';
import { showToast } from '@/lib/toast';

import { showLatestReports } from './filter';
import { useStrings } from './locales';

/** A write that queues a new report, and then shows it in the list. */
export function useQueue<Input>(
  write: (input: Input, key: string) => Promise<unknown>,
): Task<Input> {
  const t = useStrings();
  const navigation = useNavigation();
  return useWrite(write, () => {
    showToast(t('submitted'));
    if (navigation.isFocused()) showLatestReports();
  });
}
