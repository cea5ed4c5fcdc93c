import { owner$ } from './owner';
import { askBeforeClosing } from '../platform/closing';

const keys = new Set<string>();
owner$.onChange(() => keys.clear());

/** Notes whether something of the user's is only in memory, so that closing the app would lose it. */
export function markUnsaved(key: string, unsaved: boolean): void {
  if (unsaved) keys.add(key);
  else keys.delete(key);
}

export const hasUnsaved = (): boolean => keys.size > 0;

askBeforeClosing(hasUnsaved);
