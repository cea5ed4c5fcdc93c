import { randomUUID } from 'node:crypto';

import type { SupabaseClient } from '@supabase/supabase-js';

import {
  type ChangeOutcome,
  changePreviewSchema,
  type ChangeRequest,
  FREE,
  type Price,
} from '@domain/change';
import type { Line } from '@domain/line';
import { type SyncCursor, syncPageSchema, unpackLines } from '@domain/line-codec';
import { Refusal, refusalBodySchema, refusalFromDatabase } from '@domain/refusal';

import { signIn } from './sessions';

interface Synced {
  restart: boolean;
  cursor: SyncCursor;
  lines: Line[];
  closed: string[];
}

type Call = <Result = unknown>(name: string, input?: object) => Promise<Result>;

/** The backend as a client sees it. A call gives its data, or rejects with a Refusal. */
export interface Api {
  client: SupabaseClient;
  rpc: Call;
  invoke: Call;
  /** Invokes with a new idempotency key, unless the input has one. */
  write: Call;
  sync: (cursor?: SyncCursor | null, limit?: number) => Promise<Synced>;
  line: (line: { id: string }) => Promise<Line | undefined>;
  change: (
    lines: { id: string }[],
    change: ChangeRequest['change'],
    price?: Partial<Price>,
    key?: string,
  ) => Promise<ChangeOutcome>;
}

export function apiOf(client: SupabaseClient): Api {
  async function rpc<Result>(name: string, args = {}): Promise<Result> {
    const { data, error, status } = await client.rpc(name, args);
    if (error) throw refusalFromDatabase(error) ?? new Refusal(status, error.message);
    return data as Result;
  }

  async function invoke<Result>(name: string, body?: object): Promise<Result> {
    const { data, error, response } = await client.functions.invoke<Result>(name, { body });
    if (!error) return data as Result;
    if (!response) throw error;
    const refusal = refusalBodySchema.safeParse(await response.json()).data?.error;
    throw new Refusal(response.status, refusal?.code ?? response.statusText, refusal?.details);
  }

  const write: Call = (name, body) => invoke(name, { key: randomUUID(), ...body });

  async function sync(cursor: SyncCursor | null = null, limit = 2000): Promise<Synced> {
    const page = syncPageSchema.parse(
      await rpc('sync_lines', { p_cursor: cursor, p_limit: limit }),
    );
    const rest = page.more ? await sync(page.cursor, limit) : { ...page, lines: [], closed: [] };
    return {
      restart: page.restart,
      cursor: rest.cursor,
      lines: [...unpackLines(page), ...rest.lines],
      closed: [...page.closed, ...rest.closed],
    };
  }

  return {
    client,
    rpc,
    invoke,
    write,
    sync,
    line: async ({ id }) => (await sync()).lines.find((line) => line.id === id),
    change: (lines, change, price = {}, key = randomUUID()) =>
      write('requestChange', {
        key,
        lineIds: lines.map((line) => line.id),
        change,
        shownPrice: { ...FREE, ...price },
      }),
  };
}

export async function apiAs(email: string): Promise<Api> {
  return apiOf((await signIn(email)).client);
}

/** Sends `change` at the price that its preview shows. */
export async function changeAtShownPrice(
  api: Api,
  lines: { id: string }[],
  change: ChangeRequest['change'],
): Promise<ChangeOutcome> {
  const lineIds = lines.map((line) => line.id);
  const preview = await api.invoke('previewChange', { lineIds, change });
  return api.change(lines, change, changePreviewSchema.parse(preview).price);
}
