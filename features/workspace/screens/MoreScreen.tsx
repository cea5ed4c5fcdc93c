import type { ReactNode } from 'react';

import { Screen, useLinkProps } from '@/components/shell';
import { CountBadge, ListCard, ListRow } from '@/components/ui';

import { useStrings } from '../locales';
import { useSections } from '../sections';

export function MoreScreen(): ReactNode {
  const t = useStrings();
  const linkProps = useLinkProps();
  const sections = useSections().filter((section) => !section.tab);
  return (
    <Screen title={t('more')}>
      <ListCard>
        {sections.map((section) => (
          <ListRow
            key={section.label}
            {...linkProps(section)}
            title={section.label}
            icon={section.icon}
            value={<CountBadge count={section.unread} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
