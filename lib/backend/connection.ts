import { event, observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';

/** Whether the backend answers, which a device with a network cannot take for granted. */
export const online$ = observable(true);

/** The backend refused the session, and a token refresh did not cure it. */
export const sessionRejected = event();

export function useOnline(): boolean {
  return useValue(online$);
}
