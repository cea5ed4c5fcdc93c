import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type PagedLoadable, useOnline, useTask } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';

import { Button, Column } from '../ui';
import { TaskStatus } from './TaskButton';

/** The foot of a paged list: nothing on its last page. */
export function ShowMore({ list }: { list: PagedLoadable<unknown> }): ReactNode {
  const t = useCommonStrings();
  const online = useOnline();
  const task = useTask(list.loadMore);
  if (!list.data || list.data.next === null) return null;
  return (
    <Column gap="sm">
      {online && <TaskStatus task={{ ...task, error: list.error }} />}
      <Button
        small
        variant="outline"
        label={t('showMore')}
        busy={task.busy}
        disabled={!online}
        onPress={() => task.run()}
        style={styles.button}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
