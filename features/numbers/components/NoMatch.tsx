import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';

import { useStrings } from '../locales';
import type { Results } from '../results';
import { EVERY_LINE } from '../view';

export function NoMatch({ contract, changeView }: Results): ReactNode {
  const t = useStrings();
  return (
    <EmptyState
      icon={SearchX}
      title={t('noMatch.title')}
      hint={t(contract.book.complete ? 'noMatch.hint' : 'noMatch.syncing')}
      action={
        <Button
          small
          variant="outline"
          label={t('showAll')}
          onPress={() => changeView(EVERY_LINE)}
        />
      }
    />
  );
}
