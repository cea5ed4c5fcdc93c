import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A stack of screens that draw their own top bars. */
export function SectionStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
