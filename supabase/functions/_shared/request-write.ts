import type { z } from 'zod';

import { callDatabase } from './database.ts';
import {
  type Attachment,
  ATTACHMENTS_BUCKET,
  FILE_KINDS,
  type Upload,
} from './domain/attachment.ts';
import { requireCaller } from './http/caller.ts';
import { readWrite } from './http/write.ts';
import { inspectUpload } from './uploads.ts';

/** A write to a request's thread. Its files are checked before the SQL function sees them. */
export function requestWrite(
  role: 'coordinator' | 'manager',
  sqlFunction: string,
  schema: z.ZodType<{ attachments: Upload[] }>,
): (request: Request) => Promise<unknown> {
  return async (request) => {
    const caller = await requireCaller(request, role);
    const { key, input } = await readWrite(request, schema);
    const attachments: Attachment[] = [];
    // One at a time, so that only one file is in memory.
    for (const upload of input.attachments) {
      const { attachment } = await inspectUpload(request, ATTACHMENTS_BUCKET, upload, FILE_KINDS);
      attachments.push(attachment);
    }
    return callDatabase(sqlFunction, {
      [`p_${role}_id`]: caller.id,
      p_key: key,
      p_request: { ...input, attachments },
    });
  };
}
