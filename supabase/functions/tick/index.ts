import { drainOutbox } from './outbox.ts';
import { removeStrayUploads } from './stray-uploads.ts';
import { callDatabase } from '../_shared/database.ts';
import { requireSecret } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import {
  restartStalledReports,
  runMonthlyReports,
  sweepReportFolders,
} from '../_shared/reports/dispatch.ts';

/** All timed work. Each job is safe to run twice, or twice at once. */
const JOBS: Record<string, () => Promise<unknown>> = {
  stalledReports: restartStalledReports,
  monthlyReports: runMonthlyReports,
  reportFolders: sweepReportFolders,
  oldWriteResults: () => callDatabase('forget_old_writes'),
  strayUploads: removeStrayUploads,
  oldNotifications: () => callDatabase('forget_old_notifications'),
  // Last, so that a slow mail server holds up nothing else.
  mail: drainOutbox,
};

serve(async (request) => {
  requireSecret(request, 'TICK_SECRET');
  const failed: string[] = [];
  for (const [name, job] of Object.entries(JOBS)) {
    await job().catch((error: unknown) => {
      console.error(name, error);
      failed.push(name);
    });
  }
  await callDatabase('record_tick', { p_failed_jobs: failed });
  if (failed.length > 0) throw new Error(`Jobs failed: ${failed.join(', ')}`);
  return { ran: Object.keys(JOBS) };
});
