import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect, useState } from 'react';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Button, EmptyState, Notice, Skeleton, SkeletonRows } from '@/components/ui';
import { useAccounts } from '@/features/accounts';
import { BulkBar } from '@/features/bulk';
import { useCatalogue } from '@/features/catalogue';
import { useLines } from '@/features/lines';
import { together } from '@/lib/data';
import { sizes } from '@/lib/theme';

import { HeaderActions } from '../components/HeaderActions';
import { LineList } from '../components/LineList';
import { PastedNotice } from '../components/PastedNotice';
import { SyncNotice } from '../components/SyncNotice';
import { useStrings } from '../locales';
import type { Results } from '../results';
import {
  clearSelection,
  countSelected,
  selectOnly,
  useSelectedIds,
  useSelection,
} from '../selection';
import { LineTable, type TablePlace } from '../table/LineTable';
import { useRoom } from '../table/use-room';
import { type Contract, useMatches, useNames } from '../use-matches';
import { type Address, useView } from '../use-view';
import { isNarrowed } from '../view';

interface NumbersScreenProps {
  address: Address;
  /** Given on a wide screen, where the lines are a table. */
  table?: TablePlace;
}

const skeleton = (
  <>
    <Skeleton height={sizes.control} />
    <SkeletonRows count={7} />
  </>
);

export function NumbersScreen({ address, table }: NumbersScreenProps): ReactNode {
  const t = useStrings();
  const loadable = together<Contract>({
    book: useLines(),
    accounts: useAccounts(),
    catalogue: useCatalogue(),
  });
  const book = loadable.data?.book;
  const [view, changeView] = useView(address);
  const names = useNames(loadable.data);
  const matches = useMatches(book, view, names);

  const selection = useSelection();
  const selectedIds = useSelectedIds(book);
  const hiddenCount = selectedIds.length - countSelected(matches, selection);
  const [askedToSelect, setAskedToSelect] = useState(false);
  const selectMode = askedToSelect || selectedIds.length > 0;

  function changeSelectMode(on: boolean): void {
    clearSelection();
    setAskedToSelect(on);
  }

  const selectsAll = address.params.select === 'all' && book?.complete;
  useEffect(() => {
    if (!selectsAll) return;
    selectOnly(matches);
    address.setParams({ select: undefined });
  }, [selectsAll, matches, address]);

  function count({ book: { all }, accounts }: Contract): string {
    return isNarrowed(view)
      ? t('matching', { matches: matches.length, total: all.length })
      : t('onAccounts', { lines: all.length, count: accounts.length });
  }

  function lines(contract: Contract): ReactNode {
    if (contract.book.complete && contract.book.all.length === 0) {
      return (
        <EmptyState
          icon={Smartphone}
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={
            <Button
              small
              label={t('empty.action')}
              href="/requests/new?type=accountAction&kind=newLine"
            />
          }
        />
      );
    }
    const notices = (
      <>
        <SyncNotice contract={contract} error={loadable.error} reload={loadable.reload} />
        <PastedNotice search={view.q} book={contract.book} matches={matches} />
        {hiddenCount > 0 && (
          <Notice
            text={t('select.hidden', { count: hiddenCount })}
            action={
              <Button
                small
                variant="quiet"
                label={t('select.dropHidden')}
                onPress={() => selectOnly(matches.filter(({ id }) => selection.has(id)))}
              />
            }
          />
        )}
      </>
    );
    const results: Results = { contract, names, view, changeView, matches, notices };
    return table ? (
      <LineTable {...results} {...table} />
    ) : (
      <LineList {...results} selecting={selectMode} />
    );
  }

  const cramped = useRoom(table?.openId !== undefined) < sizes.form;
  const hasLines = Boolean(book?.complete && book.all.length > 0);
  return (
    <Screen
      title={t('title')}
      subtitle={loadable.data && hasLines ? count(loadable.data) : undefined}
      titleAlign="start"
      scroll={false}
      width="full"
      actions={
        hasLines && (
          <HeaderActions lines={matches} selecting={selectMode} onSelecting={changeSelectMode} />
        )
      }
      footer={
        selectedIds.length > 0 && (
          <BulkBar
            compact={cramped}
            lineIds={selectedIds}
            onClear={() => changeSelectMode(false)}
          />
        )
      }
    >
      <Loaded from={loadable} skeleton={skeleton}>
        {lines}
      </Loaded>
    </Screen>
  );
}
