import { inBackground } from '../_shared/background.ts';
import { callDatabase } from '../_shared/database.ts';
import { reportActionSchema } from '../_shared/domain/report.ts';
import { requireCaller, requireSecret } from '../_shared/http/caller.ts';
import { readBody } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';
import { BUILDER_SECRET, startStep } from '../_shared/reports/dispatch.ts';
import { leaseStep, takeStep } from '../_shared/reports/step.ts';

const bodySchema = reportActionSchema.pick({ reportId: true });

/** Other functions ask at /step. A coordinator restarts a stalled build, and a manager builds now. */
async function requestedReport(request: Request): Promise<string> {
  if (new URL(request.url).pathname.endsWith('/step')) {
    requireSecret(request, BUILDER_SECRET);
    return (await readBody(request, bodySchema)).reportId;
  }
  const caller = await requireCaller(request, 'coordinator', 'manager');
  const { reportId } = await readBody(request, bodySchema);
  await callDatabase('require_report', { p_person_id: caller.id, p_report_id: reportId });
  return reportId;
}

serve(async (request) => {
  const reportId = await requestedReport(request);
  const job = await leaseStep(reportId);
  if (job) inBackground(takeStep(job).then((more) => (more ? startStep(reportId) : undefined)));
  return { started: job !== null };
});
