import { inBackground } from '../_shared/background.ts';
import { callDatabase } from '../_shared/database.ts';
import { reportActionSchema } from '../_shared/domain/report.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';
import { startStep } from '../_shared/reports/dispatch.ts';
import { removeOrphanedFiles } from '../_shared/reports/storage.ts';

serve(async (request) => {
  const caller = await requireCaller(request, 'coordinator', 'manager');
  const { key, input } = await readWrite(request, reportActionSchema);
  const { reportId, jobId } = await callDatabase<{ reportId: string; jobId: string }>(
    'manage_report',
    { p_person_id: caller.id, p_key: key, p_request: input },
  );
  // Should either fail, the tick makes up for it.
  const isQueued = input.action === 'retry' || input.action === 'runAgain';
  inBackground(isQueued ? startStep(reportId) : removeOrphanedFiles(jobId));
  return { reportId };
});
