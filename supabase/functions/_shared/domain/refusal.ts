import { z } from 'zod';

export type RefusalDetails = Record<string, unknown>;

/** A request that was not carried out. It travels as a code, and the app words it. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: RefusalDetails;

  constructor(status: number, code: string, details: RefusalDetails = {}) {
    super(code);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const refusalBodySchema = z.object({
  error: z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) }),
});

export function isRefusal(error: unknown, code: string): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

interface DatabaseError {
  code?: string;
  message: string;
  details?: string | null;
}

/** Reads what private.refuse raised. Any other database error is a fault, and gives null. */
export function refusalFromDatabase({ code, message, details }: DatabaseError): Refusal | null {
  if (!code?.startsWith('PT')) return null;
  return new Refusal(Number(code.slice(2)), message, JSON.parse(details ?? '{}') as RefusalDetails);
}
