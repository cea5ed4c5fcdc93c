import { FunctionsFetchError, isAuthRetryableFetchError } from '@supabase/supabase-js';
import type { z } from 'zod';

import { Refusal, refusalBodySchema, refusalFromDatabase } from '@domain/refusal';

import { supabase } from './client';
import { online$, sessionRejected } from './connection';
import { REQUEST_TIMEOUT_MS } from './fetch-with-timeout';
import { owner$ } from '../data/owner';

const FUNCTION_TIMEOUT_MS = 60_000;
const TOKEN_TIMEOUT_MS = 5000;
const UNREACHABLE_STATUSES = [0, 502, 503, 504];
const MALFORMED_ID = '22P02';

/** The refusal for a failure that came with no code of ours. */
export function refusalFromStatus(status: number): Refusal {
  if (UNREACHABLE_STATUSES.includes(status)) return new Refusal(0, 'unreachable');
  const codes: Record<number, string> = {
    401: 'unauthorized',
    413: 'too_large',
    429: 'too_many_requests',
  };
  const code = codes[status];
  // Such as a gateway's 404 during a deployment, which says nothing about the request.
  return code ? new Refusal(status, code) : new Refusal(500, 'server_error');
}

const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof Refusal && error.status === status;

/**
 * Waits for an expired token to be renewed. Offline, the SDK would hold the request for half a
 * minute and then send it with no session.
 */
async function awaitToken(): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const late = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(refusalFromStatus(0)), TOKEN_TIMEOUT_MS);
  });
  const { error } = await Promise.race([supabase().auth.getSession(), late]).finally(() =>
    clearTimeout(timer),
  );
  if (isAuthRetryableFetchError(error)) throw refusalFromStatus(0);
}

/** Runs a request that throws Refusals: tracks the connection, and answers a 401 with one refresh. */
export async function send<Result>(request: () => Promise<Result>): Promise<Result> {
  const owner = owner$.peek();
  const assertSameOwner = (): void => {
    if (owner$.peek() !== owner) throw new Refusal(409, 'signed_out');
  };
  const attempt = async (): Promise<Result> => {
    try {
      await awaitToken();
      assertSameOwner();
      const result = await request();
      online$.set(true);
      return result;
    } catch (error) {
      online$.set(!hasStatus(error, 0));
      throw error;
    } finally {
      // Nothing asked for by one person reaches, or is sent again for, the next.
      assertSameOwner();
    }
  };

  try {
    return await attempt();
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
  }
  const { error: refreshError } = await supabase().auth.refreshSession();
  // Losing the network never signs anyone out.
  if (isAuthRetryableFetchError(refreshError)) throw refusalFromStatus(0);
  try {
    return await attempt();
  } catch (error) {
    if (hasStatus(error, 401)) sessionRejected.fire();
    throw error;
  }
}

/** Calls an SQL function. The schema holds the app's types to what the database really returns. */
export async function rpc<Output>(
  name: string,
  args: object,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const result = await send(async (): Promise<unknown> => {
    // fetchWithTimeout clears its timer at the response headers. This one also covers the body.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const { data, error, status } = await supabase().rpc(name, args).abortSignal(controller.signal);
    clearTimeout(timer);
    // Ids come from addresses, which people cut short.
    if (error?.code === MALFORMED_ID) throw new Refusal(404, 'not_found');
    if (error) throw refusalFromDatabase(error) ?? refusalFromStatus(status);
    return data;
  });
  return schema.parse(result);
}

/** Calls an Edge Function. A write's body holds the `key` that useWrite supplies. */
export async function invoke<Output>(
  name: string,
  body: object,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const result = await send(async (): Promise<unknown> => {
    const { data, error, response } = await supabase().functions.invoke<unknown>(name, {
      body,
      timeout: FUNCTION_TIMEOUT_MS,
    });
    if (!error) return data;
    if (error instanceof FunctionsFetchError || !response) throw refusalFromStatus(0);
    const refusal = refusalBodySchema.safeParse(await response.json().catch(() => null)).data
      ?.error;
    throw refusal
      ? new Refusal(response.status, refusal.code, refusal.details)
      : refusalFromStatus(response.status);
  });
  return schema.parse(result);
}
