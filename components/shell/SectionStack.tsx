import { Stack, useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { HiddenWhenUnfocused } from './HiddenWhenUnfocused';

// On the web this keeps covered screens laid out. HiddenWhenUnfocused hides them instead.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

/**
 * A link from another section starts this one afresh, so that Back returns to the link and hidden
 * screens do not pile up. Coming back to a section finds it as it was left.
 */
function StartedAfresh({ state, navigation, children }: StackLayoutProps): ReactNode {
  const focused = useIsFocused();
  const top = state.routes[state.index];
  const leftOn = useRef<string>(undefined);
  useEffect(() => {
    const enteredByLink = focused && leftOn.current !== undefined && leftOn.current !== top?.key;
    leftOn.current = focused ? undefined : top?.key;
    if (enteredByLink && top) navigation.reset({ ...state, index: 0, routes: [top] });
  }, [focused, navigation, state, top]);
  return children;
}

interface SectionStackProps {
  /** What stands around the stack's screens. */
  layout?: (props: StackLayoutProps) => ReactNode;
}

/** A stack of screens that draw their own top bars. */
export function SectionStack({ layout }: SectionStackProps): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: PRESENTATION }}
      screenLayout={({ children }) => <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>}
      layout={(props) => (
        <StartedAfresh {...props}>{layout ? layout(props) : props.children}</StartedAfresh>
      )}
    />
  );
}
