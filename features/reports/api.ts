import { z } from 'zod';

import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import {
  type Report,
  type ReportAction,
  type ReportRequest,
  reportSchema,
  type ReportState,
  type ReportSubmission,
  type ReportType,
  type SavedReport,
  type SavedReportEdit,
  savedReportSchema,
} from '@domain/report';
import { type ReportPreview, reportPreviewSchema } from '@domain/report-table';

/** An empty list lets everything through. */
export type ReportFilter = {
  types: ReportType[];
  states: ReportState[];
  companyIds: string[];
};

export const reportPageSchema = pageSchema(reportSchema);
export const savedReportsSchema = z.array(savedReportSchema);
const queuedSchema = z.object({ reportId: z.string() }).transform(({ reportId }) => reportId);

export function fetchReports(filter: ReportFilter, cursor: unknown): Promise<Page<Report>> {
  return rpc('list_reports', { p_filter: filter, p_cursor: cursor }, reportPageSchema);
}

export function fetchManagedReports(filter: ReportFilter, cursor: unknown): Promise<Page<Report>> {
  return rpc('staff_reports', { p_filter: filter, p_cursor: cursor }, reportPageSchema);
}

export function fetchReport(id: string): Promise<Report> {
  return rpc('get_report', { p_report_id: id }, reportSchema);
}

export function fetchSavedReports(): Promise<SavedReport[]> {
  return rpc('list_saved_reports', {}, savedReportsSchema);
}

export function fetchPreview(request: ReportRequest): Promise<ReportPreview> {
  return invoke('previewReport', request, reportPreviewSchema);
}

/** Gives the queued report's id. */
export function submitReport(submission: ReportSubmission, key: string): Promise<string> {
  return invoke('submitReport', { ...submission, key }, queuedSchema);
}

export function manageReport(action: ReportAction, key: string): Promise<unknown> {
  return invoke('manageReport', { ...action, key }, z.unknown());
}

/** Does nothing to a build that is alive, so it needs no key. */
export function startBuild(reportId: string): Promise<unknown> {
  return invoke('buildReport', { reportId }, z.unknown());
}

export function editSavedReport(edit: SavedReportEdit, key: string): Promise<unknown> {
  return invoke('editSavedReport', { ...edit, key }, z.unknown());
}
