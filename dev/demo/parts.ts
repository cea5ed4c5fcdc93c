import { changesDemo } from './changes';
import type { DemoPart } from './part';

/** Loaded in this order, each once under its name. */
export const DEMO_PARTS: Record<string, DemoPart> = {
  changes: changesDemo,
};
