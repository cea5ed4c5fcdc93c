import { z } from 'zod';

import { MAX_LINES_A_BATCH } from './change.ts';
import { monthOf } from './kyiv-time.ts';
import { languageSchema } from './language.ts';
import { PERIOD_PRESETS, periodSchema } from './period.ts';
import { shortTextSchema } from './text.ts';

export const REPORTS_BUCKET = 'reports';
const MAX_NAME_LENGTH = 60;
const MAX_ACCOUNTS = 1000;

export const reportTypeSchema = z.enum([
  'balances',
  'register',
  'itemisedBill',
  'payments',
  'costAllocation',
  'unusedNumbers',
  'changeLog',
]);
export type ReportType = z.infer<typeof reportTypeSchema>;

/** The types that can be narrowed to chosen lines. */
export const TYPES_BY_LINE: ReportType[] = ['register', 'itemisedBill', 'changeLog'];

export const reportFormatSchema = z.enum(['pdf', 'xlsx']);
export type ReportFormat = z.infer<typeof reportFormatSchema>;

export const reportStateSchema = z.enum(['queued', 'building', 'ready', 'failed']);
export type ReportState = z.infer<typeof reportStateSchema>;

export const costCentreBasisSchema = z.enum(['posted', 'assigned']);

const optionsSchema = z.object({
  /** Every ledger row in an itemised bill's PDF. Its XLSX always has them. */
  withDetail: z.boolean().default(false),
  costCentres: costCentreBasisSchema.default('posted'),
});
export type ReportOptions = z.infer<typeof optionsSchema>;

export const reportRequestSchema = z
  .object({
    type: reportTypeSchema,
    period: periodSchema,
    /** None means all, for accounts and lines alike. */
    accountIds: z.array(z.guid()).max(MAX_ACCOUNTS).default([]),
    lineIds: z.array(z.guid()).max(MAX_LINES_A_BATCH, 'too_many_lines').default([]),
    format: reportFormatSchema,
    language: languageSchema,
    options: optionsSchema.prefault({}),
  })
  .refine(({ type, lineIds }) => lineIds.length === 0 || TYPES_BY_LINE.includes(type), {
    path: ['lineIds'],
    error: 'This type covers whole accounts',
  })
  // Chosen lines have no running totals, so one statement has to add up all their charges.
  .refine(
    ({ lineIds, period }) => lineIds.length <= 1 || monthOf(period.from) === monthOf(period.to),
    { path: ['period'], error: 'Several chosen lines are reported within one month' },
  );
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportNameSchema = shortTextSchema(MAX_NAME_LENGTH, 'report_name_too_long').pipe(
  z.string('report_name_required'),
);
export const savedDetailsSchema = z.object({ name: reportNameSchema, monthly: z.boolean() });
const presetSchema = z.enum(PERIOD_PRESETS).nullable();

export const reportSubmissionSchema = reportRequestSchema.safeExtend({
  /** Also keeps the set-up as a saved report. */
  keep: savedDetailsSchema.extend({ preset: presetSchema }).optional(),
});
export type ReportSubmission = z.input<typeof reportSubmissionSchema>;

export const reportActionSchema = z.object({
  reportId: z.guid(),
  action: z.enum(['retry', 'runAgain', 'cancel', 'delete']),
});
export type ReportAction = z.infer<typeof reportActionSchema>;

export const savedReportEditSchema = z.discriminatedUnion('action', [
  savedDetailsSchema.extend({ action: z.literal('update'), savedReportId: z.guid() }),
  z.object({ action: z.literal('delete'), savedReportId: z.guid() }),
]);
export type SavedReportEdit = z.infer<typeof savedReportEditSchema>;

const coverageSchema = z.object({
  accountNumbers: z.array(z.string()),
  lineCount: z.int(),
  /** Set when one line is chosen. */
  msisdn: z.string().nullable(),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const reportSchema = z.object({
  id: z.string(),
  type: reportTypeSchema,
  period: z.object({ from: z.string(), to: z.string() }),
  coverage: coverageSchema,
  format: reportFormatSchema,
  language: languageSchema,
  options: optionsSchema,
  scheduleName: z.string().nullable(),
  author: z.string(),
  companyName: z.string(),
  state: reportStateSchema,
  rowsDone: z.int(),
  rowCount: z.int().nullable(),
  files: z.array(z.object({ path: z.string(), size: z.int() })),
  error: z.string().nullable(),
  createdAt: z.string(),
  provisional: z.boolean(),
  stallsAt: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const savedReportSchema = z.object({
  id: z.string(),
  name: z.string(),
  request: reportRequestSchema,
  coverage: coverageSchema,
  preset: presetSchema,
  nextMonth: z.string().nullable(),
});
export type SavedReport = z.infer<typeof savedReportSchema>;
