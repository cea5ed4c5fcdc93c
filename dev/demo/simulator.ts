import type { PendingOperation } from '@domain/operator/endpoints';
import type { Settlement } from '@domain/settlement';

import { DEMO_COMPANIES } from './cast';
import { DEMO_PARTS } from './parts';
import { operator } from '../backend/operator';

const THINKING_MS = 3000;

export const REFUSED_ENDING = '13';

function decide({ id, msisdn }: PendingOperation): Settlement {
  return msisdn.endsWith(REFUSED_ENDING)
    ? { id, state: 'failed', error: 'This number is being moved to a new switch. Try tomorrow.' }
    : { id, state: 'done' };
}

/** One round of the operator's work on the demo companies, through the operator API alone. */
export async function playOperator(): Promise<void> {
  for (const { ref } of Object.values(DEMO_COMPANIES)) {
    const { rows } = await operator('listOperations', { companyRef: ref });
    const due = rows.filter(({ createdAt }) => Date.now() - Date.parse(createdAt) > THINKING_MS);
    if (due.length > 0) await operator('settleOperations', { rows: due.map(decide) });
  }
  for (const part of Object.values(DEMO_PARTS)) await part.simulate?.();
}
