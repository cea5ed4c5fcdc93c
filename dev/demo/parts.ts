import { changesDemo } from './changes';
import { chatDemo } from './chat';
import type { DemoPart } from './part';

/** Loaded in this order, each once under its name. */
export const DEMO_PARTS: Record<string, DemoPart> = {
  changes: changesDemo,
  chat: chatDemo,
};
