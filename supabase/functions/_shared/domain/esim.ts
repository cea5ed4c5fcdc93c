import { z } from 'zod';

import { groupCharacters } from './text.ts';

export const EID_LENGTH = 32;

/** Devices show an EID in groups, and copy it with the gaps. */
function bareEid(text: string): string {
  return text.replace(/[\s\p{Cf}\p{Pd}]/gu, '').replace(/^EID:?/i, '');
}

export const eidSchema = z
  .string()
  .transform(bareEid)
  .pipe(
    z
      .string()
      .regex(/^\d*$/, { error: 'eid_not_digits', abort: true })
      .length(EID_LENGTH, 'eid_length'),
  );

/** An EID leaves 1 when divided by 97. A miss is only a warning, since the SM-DP+ has the last word. */
export function hasValidCheckDigits(eid: string): boolean {
  return BigInt(eid) % 97n === 1n;
}

export function formatEid(eid: string): string {
  return groupCharacters(eid);
}

export const esimRequestSchema = z.object({ lineId: z.guid(), eid: eidSchema });
export type EsimRequest = z.infer<typeof esimRequestSchema>;

export interface ActivationCodeParts {
  address: string;
  matchingId: string;
}

export function joinActivationCode({ address, matchingId }: ActivationCodeParts): string {
  return ['LPA:1', address, matchingId].join('$');
}

export function splitActivationCode(code: string): ActivationCodeParts {
  const [, address = '', matchingId = ''] = code.split('$');
  return { address, matchingId };
}

export const voidReasonSchema = z.enum(['newCode', 'lineStopped', 'coordinatorRevoked']);

const activationSchema = z.object({
  id: z.string(),
  eid: z.string(),
  state: z.enum(['pending', 'ready', 'installed', 'expired']),
  activationCode: z.string().nullable(),
  expiresAt: z.string().nullable(),
  voidReason: voidReasonSchema.nullable(),
  /** The operator's reason, if it refused the order. */
  error: z.string().nullable(),
});
export type EsimActivation = z.infer<typeof activationSchema>;

export const lineEsimSchema = z.object({ activation: activationSchema.nullable() });
export type LineEsim = z.infer<typeof lineEsimSchema>;
