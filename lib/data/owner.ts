import { observable } from '@legendapp/state';

/** The id of the signed-in person. Whatever holds their data empties itself when it changes. */
export const owner$ = observable<string | null>(null);
