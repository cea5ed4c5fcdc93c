import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLayout } from '@/lib/layout';

import { HiddenWhenUnfocused } from './HiddenWhenUnfocused';

interface FrameProps {
  renderTabBar: (onSelect: (href: string) => void) => ReactNode;
  sideRail: ReactNode;
}

/** Navigates by route name, which keeps the tab's stack and params. A link would reset them. */
function switchTab({ state, navigation }: BottomTabBarProps, href: string): void {
  const routeName = href.split('/').at(-1) || 'index';
  navigation.navigate(routeName, state.routes.find(({ name }) => name === routeName)?.params);
}

/** The sections of the app, beside a rail when wide and above a tab bar on a phone. */
export function Frame({ renderTabBar, sideRail }: FrameProps): ReactNode {
  const { wide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      tabBar={(props) => (wide ? sideRail : renderTabBar((href) => switchTab(props, href)))}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>}
    />
  );
}
