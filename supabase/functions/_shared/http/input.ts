import type { z } from 'zod';

import { Refusal } from '../domain/refusal.ts';

export const MAX_BODY_BYTES = 16 * 1024 * 1024;
const MAX_ISSUES = 20;

// NUL and half a surrogate pair are legal in JSON, but PostgreSQL cannot store them.
const UNSTORABLE = /[\0\p{Cs}]/u;

function invalid(issues: { path: PropertyKey[]; message: string }[]): Refusal {
  return new Refusal(422, 'invalid_request', {
    issues: issues.slice(0, MAX_ISSUES).map(({ path, message }) => {
      const [list, index, ...rest] = path;
      return list === 'rows' && typeof index === 'number'
        ? { row: index + 1, field: rest.join('.'), message }
        : { field: path.join('.'), message };
    }),
  });
}

function findUnstorable(value: unknown): PropertyKey[] | null {
  if (typeof value === 'string') return UNSTORABLE.test(value) ? [] : null;
  if (typeof value !== 'object' || value === null) return null;
  for (const [key, inner] of Object.entries(value)) {
    const path = findUnstorable(key) ?? findUnstorable(inner);
    if (path) return [Array.isArray(value) ? Number(key) : key, ...path];
  }
  return null;
}

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalid(
      result.error.issues.map((issue) =>
        issue.code === 'unrecognized_keys'
          ? { path: [...issue.path, issue.keys.join(', ')], message: 'Unknown field' }
          : issue,
      ),
    );
  }
  const path = findUnstorable(result.data);
  if (path) throw invalid([{ path, message: 'Holds a character that is not text' }]);
  return result.data;
}

export async function readText(request: Request): Promise<string> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      size += chunk.byteLength;
      // Past the limit the rest is read and dropped: a client that is cut off sees no refusal.
      if (size <= MAX_BODY_BYTES) controller.enqueue(chunk);
    },
  });
  const text = await new Response(request.body?.pipeThrough(limit)).text();
  if (size > MAX_BODY_BYTES) throw new Refusal(413, 'too_large', { maxBytes: MAX_BODY_BYTES });
  return text;
}

export async function readJson(request: Request): Promise<unknown> {
  if (request.method !== 'POST') throw new Refusal(405, 'method_not_allowed');
  const text = await readText(request);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(400, 'invalid_json');
  }
}

export async function readBody<Output>(
  request: Request,
  schema: z.ZodType<Output>,
): Promise<Output> {
  return validate(schema, await readJson(request));
}
