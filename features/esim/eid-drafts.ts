import { owner$ } from '@/lib/data';

/** EIDs typed and not yet sent, kept until the app is closed. */
export const eidDrafts = new Map<string, string>();
owner$.onChange(() => eidDrafts.clear());
