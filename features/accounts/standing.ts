import type { Tone } from '@/lib/theme';
import type { Account } from '@domain/account';

export type Shortfall = 'debt' | 'low';

export const SHORTFALL_TONES = { debt: 'danger', low: 'warning' } satisfies Record<Shortfall, Tone>;

/** Null for an account in good standing. */
export function shortfallOf({ balance, lowBalanceThreshold }: Account): Shortfall | null {
  if (balance < 0) return 'debt';
  return lowBalanceThreshold !== null && balance < lowBalanceThreshold ? 'low' : null;
}
