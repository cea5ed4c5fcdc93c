import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';

import { Refusal, type RefusalDetails } from '@domain/refusal';

/** A mistake that its message explains in full, so it is printed with no stack. */
export class InputError extends Error {}

const issuesSchema = z.array(
  z.object({ row: z.int().optional(), field: z.string(), message: z.string() }),
);
export type Issue = z.infer<typeof issuesSchema>[number];

/** The rows and fields that the API named in refusing a request. */
export function issuesOf(error: unknown): Issue[] {
  return (error instanceof Refusal && issuesSchema.safeParse(error.details.issues).data) || [];
}

/** Rules shared with the app fail with a code, such as label_too_long. */
export function plainMessage(message: string): string {
  return /^[a-z_]+$/.test(message) ? upperFirst(message.replaceAll('_', ' ')) : message;
}

const REFUSALS: Record<string, string | ((details: RefusalDetails) => string)> = {
  unauthorized: "The project refused OPERATOR_API_SECRET: it differs from the function's secret.",
  secret_not_set:
    'The operator API is closed. Give the project an OPERATOR_API_SECRET of 32 characters or more.',
  unreachable: 'The project did not answer. Check EXPO_PUBLIC_SUPABASE_URL and the network.',
  unknown_company: 'No company has this ref. Load the company first.',
  unknown_person: 'Nobody is registered in this role with this e-mail.',
  email_in_use: 'This e-mail is registered in another role or company. Revoke it there first.',
  registration_in_progress: 'Another request is registering this e-mail. Try again.',
  golden_on_other_line: ({ ids }) =>
    `Nothing was settled: another open line has the golden number of operation ${ids}. Close that line, or fail the operation.`,
  table_empty: 'Has no rows of data.',
  table_damaged: 'Is damaged, or is not an XLSX workbook.',
  table_stray_cell: 'Has a cell far outside its table. Find it with Ctrl+End and delete it.',
  table_not_utf8: 'Is not UTF-8 text. Save it as CSV UTF-8, or as XLSX with no password.',
  table_open_quote: ({ row }) => `Row ${row} has a quotation mark that does not close its value.`,
  table_too_large: ({ megabytes }) => `Is over ${megabytes} MB. Split it into several files.`,
  table_too_long: ({ rows }) => `Has over ${rows} rows. Split it into several files.`,
  table_unpacks_too_large: ({ megabytes }) =>
    `Unpacks to over ${megabytes} MB. Save it as CSV UTF-8, or split it.`,
};

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'No such file or folder.',
  EACCES: 'Permission denied.',
  EISDIR: 'Is a folder.',
};

/** Words what the user can put right. Anything else is a fault, and is thrown on. */
export function explain(error: unknown): string {
  if (error instanceof InputError) return error.message;
  if (!(error instanceof Refusal)) {
    const { code = '', path } = error as NodeJS.ErrnoException;
    if (!FILE_ERRORS[code]) throw error;
    return [path, FILE_ERRORS[code]].filter(Boolean).join(': ');
  }
  const issues = issuesOf(error).map(({ field, message }) => `${field}: ${plainMessage(message)}`);
  if (issues.length > 0) return issues.join('\n');
  const wording = REFUSALS[error.code];
  if (wording) return typeof wording === 'string' ? wording : wording(error.details);
  return error.code === 'server_error'
    ? `The project answered HTTP ${error.status}. Check that the operator function is deployed, and read its log.`
    : `${plainMessage(error.code)}.`;
}
