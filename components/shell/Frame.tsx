import { useIsFocused } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLayout } from '@/lib/layout';

interface FrameProps {
  renderTabBar: (onSelect: (href: string) => void) => ReactNode;
  sideRail: ReactNode;
}

// On the web a section that is left stays in the page, where the Tab key would still reach it.
function HiddenBehind({ children }: { children: ReactNode }): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.section, hidden && styles.hidden]}>{children}</View>;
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
      screenLayout={({ children }) => <HiddenBehind>{children}</HiddenBehind>}
    />
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  hidden: { display: 'none' },
});
