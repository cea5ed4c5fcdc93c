import { Refusal } from '@domain/refusal';

/** Anything thrown, as a Refusal. What is not one already is a fault, and is logged. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal(500, 'server_error');
}

/** False when the request may have been carried out without the reply arriving. */
export function isAnswer({ status }: Refusal): boolean {
  return status >= 400 && status < 500;
}
