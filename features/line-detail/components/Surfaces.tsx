import type { ReactNode } from 'react';

import { Card, Divided, ListCard, Panel } from '@/components/ui';
import { useLayout } from '@/lib/layout';

// A phone shows the detail as cards on the page. The side panel is one sheet of white already.

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const Group = useLayout().wide ? Divided : ListCard;
  return <Group>{children}</Group>;
}

export function Tile({ children }: { children: ReactNode }): ReactNode {
  const Ground = useLayout().wide ? Panel : Card;
  return <Ground gap="sm">{children}</Ground>;
}
