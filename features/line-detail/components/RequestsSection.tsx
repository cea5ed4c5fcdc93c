import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/ui';
import { useOnline } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import { lockedRow } from './locked-row';
import { RowGroup } from './Surfaces';

const LINE_REQUESTS = [
  { name: 'ownerChange', icon: UserRoundPen, query: 'type=ownerChange' },
  { name: 'moveLine', icon: Wallet, query: 'type=accountAction&kind=moveLine' },
  { name: 'closeLine', icon: CircleX, query: 'type=accountAction&kind=closeLine' },
] as const;

/** The changes that only a manager can make. Each opens a new request with `line` selected. */
export function RequestsSection({ line }: { line: Line }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  return (
    <Section title={t('requests.title')}>
      <RowGroup>
        {LINE_REQUESTS.map(({ name, icon, query }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`requests.${name}`)}
            href={`/requests/new?${query}&line=${line.id}`}
            {...lockedRow(online ? undefined : common('offline.noChanges'))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
