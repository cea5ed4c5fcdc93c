import { LegendList } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, memo, type ReactNode } from 'react';

interface FreezeProps {
  frozen: boolean;
  children: ReactNode;
}

const Freeze = memo(
  function Freeze({ children }: FreezeProps): ReactNode {
    return children;
  },
  (_, nextProps) => nextProps.frozen,
);

/**
 * A LegendList that defers prop updates until its screen is focused. On the web an unfocused screen
 * has `display: none`, where every row measures 0 and the list would try to render all of `data`.
 */
export function VirtualList<Item>(props: ComponentProps<typeof LegendList<Item>>): ReactNode {
  return (
    <Freeze frozen={!useIsFocused()}>
      <LegendList {...props} />
    </Freeze>
  );
}
