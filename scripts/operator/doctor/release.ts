import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ATTACHMENTS_BUCKET } from '@domain/attachment';
import { DOCUMENTS_BUCKET } from '@domain/document';
import { CHAT_BUCKET } from '@domain/message';
import { REPORTS_BUCKET } from '@domain/report';

const inSupabase = (...path: string[]): string => join(__dirname, '../../../supabase', ...path);

/** What a project that runs this release has. */
export const RELEASE = {
  migrations: readdirSync(inSupabase('migrations')).filter((name) => name.endsWith('.sql')),
  functions: readdirSync(inSupabase('functions')).filter((name) =>
    existsSync(inSupabase('functions', name, 'index.ts')),
  ),
  buckets: [ATTACHMENTS_BUCKET, CHAT_BUCKET, DOCUMENTS_BUCKET, REPORTS_BUCKET],
};
