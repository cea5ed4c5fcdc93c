import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Button, Column, Notice, ProgressBar, Text } from '@/components/ui';
import { type Loadable, useOnline, useToday } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { monthOf } from '@domain/kyiv-time';

import { useStrings } from '../locales';
import type { Contract } from '../use-matches';

interface SyncNoticeProps extends Omit<Loadable<Contract>, 'data'> {
  contract: Contract;
}

/** Says when the lines on screen are not all of them, or not as they are now. */
export function SyncNotice({ contract, error, reload }: SyncNoticeProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const online = useOnline();
  const thisMonth = monthOf(useToday());
  const { all, complete, cursor } = contract.book;
  const total = Math.max(all.length, sumBy(contract.accounts, 'lineCount'));
  const progress = complete ? null : t('syncing', { loaded: all.length, total });

  return (
    <>
      {error && online && (
        <Notice
          tone="danger"
          title={t('syncStopped')}
          text={format.error(error)}
          action={
            <Button small variant="quiet" label={common('retry')} onPress={() => void reload()} />
          }
        />
      )}
      {progress && (
        <Column gap="xs">
          <Text aria-hidden variant="caption" color="muted">
            {progress}
          </Text>
          <ProgressBar label={progress} share={all.length / total} />
        </Column>
      )}
      {cursor.month < thisMonth && (
        <Notice
          tone="warning"
          text={t('oldSpend', { month: format.date(cursor.month, 'monthYear') })}
        />
      )}
    </>
  );
}
