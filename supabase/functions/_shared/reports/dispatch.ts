import { callDatabase, serviceClient } from '../database.ts';
import { isRefusal } from '../domain/refusal.ts';
import { requiredSetting } from '../settings.ts';
import { removeOrphanedFiles } from './storage.ts';

// Not the project's secret key: that is no JWT, and belongs only in the apikey header.
export const BUILDER_SECRET = 'TICK_SECRET';

/** Has a report's next step taken in a request of its own, with its own allowance of CPU time. */
export async function startStep(reportId: string): Promise<void> {
  const { error } = await serviceClient.functions.invoke('buildReport/step', {
    body: { reportId },
    headers: { Authorization: `Bearer ${requiredSetting(BUILDER_SECRET)}` },
  });
  if (error) throw error;
}

/** Handles every id that an SQL function lists, whichever of them fail. */
async function forEachListed(list: string, handle: (id: string) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  for (const id of await callDatabase<string[]>(list)) {
    await handle(id).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, list);
}

export const restartStalledReports = (): Promise<void> =>
  forEachListed('stalled_reports', startStep);

export function runMonthlyReports(): Promise<void> {
  return forEachListed('due_monthly_reports', async (id) => {
    try {
      const run = await callDatabase<{ reportId: string } | null>('queue_monthly_report', {
        p_saved_report_id: id,
      });
      if (run) await startStep(run.reportId);
    } catch (error) {
      // It stays due until the company has room for it.
      if (!isRefusal(error, 'too_many_reports')) throw error;
    }
  });
}

export function sweepReportFolders(): Promise<void> {
  return forEachListed('due_report_sweeps', async (jobId) => {
    await removeOrphanedFiles(jobId);
    await callDatabase('finish_report_sweep', { p_job_id: jobId });
  });
}
