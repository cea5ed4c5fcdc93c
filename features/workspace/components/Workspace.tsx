import sumBy from 'lodash/sumBy';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { Frame, SideRail, TabBar } from '@/components/shell';
import { useProfile } from '@/context/session';
import { RequireRole } from '@/features/auth';
import { UnsentMessageSender } from '@/features/chat';

import { useStrings } from '../locales';
import { useSections } from '../sections';

function SectionTabs({ onSelect }: { onSelect: (href: string) => void }): ReactNode {
  const t = useStrings();
  const sections = useSections();
  const tabs = sections.filter((section) => section.tab);
  const more = {
    href: '/more',
    label: t('more'),
    icon: LayoutGrid,
    current: !tabs.some((tab) => tab.current),
    // Notifications repeat what the other badges count, and the bell shows their number.
    unread: sumBy(sections, ({ tab, href, unread = 0 }) =>
      tab || href === '/notifications' ? 0 : unread,
    ),
  };
  const destinations = tabs.length < sections.length ? [...tabs, more] : tabs;
  return <TabBar destinations={destinations} onSelect={onSelect} />;
}

function SectionRail(): ReactNode {
  const profile = useProfile();
  const owner = profile.role === 'coordinator' ? profile.company.name : profile.fullName;
  return <SideRail destinations={useSections()} owner={owner} />;
}

const frame = (
  <>
    <UnsentMessageSender />
    <Frame
      renderTabBar={(onSelect) => <SectionTabs onSelect={onSelect} />}
      sideRail={<SectionRail />}
    />
  </>
);

export function CoordinatorWorkspace(): ReactNode {
  return <RequireRole roles={['coordinator']}>{frame}</RequireRole>;
}

export function StaffWorkspace(): ReactNode {
  return <RequireRole roles={['manager', 'support']}>{frame}</RequireRole>;
}
