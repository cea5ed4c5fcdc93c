import { z } from 'zod';

import { callDatabase } from '../database.ts';
import { requireCaller } from './caller.ts';
import { readJson, validate } from './input.ts';

const keyedSchema = z.object({ key: z.guid() });

/** A write's body is its fields and an idempotency `key`. */
export async function readWrite<Input>(
  request: Request,
  schema: z.ZodType<Input>,
): Promise<{ key: string; input: Input }> {
  const body = await readJson(request);
  return { key: validate(keyedSchema, body).key, input: validate(schema, body) };
}

/** Checks the caller and the input's shape, and leaves the rules about state to one SQL function. */
export function coordinatorWrite(
  sqlFunction: string,
  schema: z.ZodType,
): (request: Request) => Promise<unknown> {
  return async (request) => {
    const coordinator = await requireCaller(request, 'coordinator');
    const { key, input } = await readWrite(request, schema);
    return callDatabase(sqlFunction, {
      p_coordinator_id: coordinator.id,
      p_key: key,
      p_request: input,
    });
  };
}
