import { owner$ } from '@/lib/data';

/** Unsaved labels by line id. An inline field has no way to ask before its screen is left. */
export const labelDrafts = new Map<string, string>();

owner$.onChange(() => labelDrafts.clear());
