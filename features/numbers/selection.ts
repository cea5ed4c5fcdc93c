import { observable, ObservableHint } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useMemo } from 'react';

import type { LineBook } from '@/features/lines';
import { owner$ } from '@/lib/data';
import type { Line } from '@domain/line';

export type Selection = ReadonlySet<string>;

// Outside the screen, which is mounted anew when a tablet turns and the list becomes a table.
const selection$ = observable(ObservableHint.opaque({ ids: new Set<string>() }));

export function selectOnly(lines: Line[]): void {
  selection$.set(ObservableHint.opaque({ ids: new Set(lines.map((line) => line.id)) }));
}

export const clearSelection = (): void => selectOnly([]);

owner$.onChange(clearSelection);

export function setSelected(lines: Line[], selected: boolean): void {
  const ids = new Set(selection$.peek().ids);
  for (const { id } of lines) {
    if (selected) ids.add(id);
    else ids.delete(id);
  }
  selection$.set(ObservableHint.opaque({ ids }));
}

export const useSelection = (): Selection => useValue(selection$).ids;

/** Leaves out lines that were closed after they were selected. */
export function useSelectedIds(book: LineBook | undefined): string[] {
  const selection = useSelection();
  return useMemo(() => [...selection].filter((id) => book?.byId.has(id)), [selection, book]);
}

export function countSelected(lines: Line[], selection: Selection): number {
  return selection.size === 0 ? 0 : lines.filter((line) => selection.has(line.id)).length;
}
