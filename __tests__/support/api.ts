import { randomUUID } from 'node:crypto';

import { signIn } from '@/dev/backend/sessions';
import { FREE } from '@domain/change';
import { syncPageSchema, unpackLines } from '@domain/line-codec';
import { Refusal, refusalFromDatabase } from '@domain/refusal';

/** The backend as a client sees it. A call gives its data, or rejects with { status, code, details }. */
export function apiOf(client) {
  async function rpc(name, args = {}) {
    const { data, error, status } = await client.rpc(name, args);
    if (error) throw refusalFromDatabase(error) ?? new Refusal(status, error.message);
    return data;
  }

  async function invoke(name, body) {
    const { data, error } = await client.functions.invoke(name, { body });
    if (!error) return data;
    const refusal = (await error.context.json()).error;
    throw new Refusal(error.context.status, refusal?.code, refusal?.details);
  }

  const write = (name, body) => invoke(name, { key: randomUUID(), ...body });

  async function sync(cursor = null, limit = 2000) {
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

export async function apiAs(email) {
  return apiOf((await signIn(email)).client);
}
