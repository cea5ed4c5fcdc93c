import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLayout } from '@/lib/layout';

interface FrameProps {
  tabBar: ReactNode;
  sideRail: ReactNode;
}

// On the web a section that is left stays in the page, where the Tab key would still reach it.
function HiddenBehind({ children }: { children: ReactNode }): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.section, hidden && styles.hidden]}>{children}</View>;
}

/** The sections of the app, beside a rail when wide and above a tab bar on a phone. */
export function Frame({ tabBar, sideRail }: FrameProps): ReactNode {
  const { wide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      tabBar={() => (wide ? sideRail : tabBar)}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <HiddenBehind>{children}</HiddenBehind>}
    />
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  hidden: { display: 'none' },
});
