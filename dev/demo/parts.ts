import { changesDemo } from './changes';
import { chatDemo } from './chat';
import { documentsDemo } from './documents';
import { esimDemo } from './esim';
import type { DemoPart } from './part';
import { reportsDemo } from './reports';
import { requestsDemo } from './requests';
import { salesDemo } from './sales';

/** Loaded in this order, each once under its name. */
export const DEMO_PARTS: Record<string, DemoPart> = {
  changes: changesDemo,
  sales: salesDemo,
  esim: esimDemo,
  requests: requestsDemo,
  documents: documentsDemo,
  chat: chatDemo,
  reports: reportsDemo,
};
