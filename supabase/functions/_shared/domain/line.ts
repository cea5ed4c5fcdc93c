import { z } from 'zod';

import type { OperationType } from './change.ts';
import type { Forwarding } from './forwarding.ts';
import type { Bilingual } from './language.ts';
import type { Kopecks } from './money.ts';
import type { LineOffer } from './offer.ts';

export const lineStatusSchema = z.enum(['active', 'suspended', 'pending', 'blocked']);
export type LineStatus = z.infer<typeof lineStatusSchema>;

export const simTypeSchema = z.enum(['physical', 'esim']);
export type SimType = z.infer<typeof simTypeSchema>;

export interface Line {
  id: string;
  msisdn: string;
  label: string | null;
  costCentre: string | null;
  monthlyLimit: Kopecks | null;
  accountId: string;
  tariffId: string;
  status: LineStatus;
  blockedReason: string | null;
  simType: SimType;
  iccid: string;
  /** The SIM was reported lost or stolen and has not been replaced. */
  simLost: boolean;
  monthSpend: Kopecks;
  /** Milliseconds since the epoch. Null means no data, not "unused". */
  lastUsedAt: number | null;
  remainingMinutes: number | null;
  remainingDataMb: number | null;
  remainingSms: number | null;
  /** Active add-ons and blocks. */
  serviceIds: string[];
  forwarding: Forwarding;
  pending: OperationType[];
  /** In force when synced. One can run out with no change to the line: see offersInForce. */
  offers: LineOffer[];
}

export const STATUS_NAMES: Record<LineStatus, Bilingual> = {
  active: { en: 'Active', uk: 'Активний' },
  suspended: { en: 'Suspended', uk: 'Призупинений' },
  pending: { en: 'Pending', uk: 'В обробці' },
  blocked: { en: 'Blocked', uk: 'Заблокований' },
};

export const SIM_TYPE_NAMES: Record<SimType, Bilingual> = {
  physical: { en: 'Physical SIM', uk: 'Фізична SIM' },
  esim: { en: 'eSIM', uk: 'eSIM' },
};
