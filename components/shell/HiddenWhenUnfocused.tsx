import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web an unfocused screen stays in the DOM, where the Tab key would still reach it. */
export function HiddenWhenUnfocused({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.container, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Under `display: none` every row of a virtual list measures 0, and the list renders all rows.
  hidden: { visibility: 'hidden' },
});
