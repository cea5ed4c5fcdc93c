import { callDatabase } from '../_shared/database.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { reportRequestSchema } from '../_shared/domain/report.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { readBody } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';
import { BuildFailure } from '../_shared/reports/failure.ts';
import { previewOf } from '../_shared/reports/preview.ts';
import type { Scope } from '../_shared/reports/scope.ts';

serve(async (request) => {
  const coordinator = await requireCaller(request, 'coordinator');
  const scope = await callDatabase<Scope>('preview_report_scope', {
    p_coordinator_id: coordinator.id,
    p_request: await readBody(request, reportRequestSchema),
  });
  return previewOf(scope).catch((error: unknown) => {
    throw error instanceof BuildFailure ? new Refusal(409, error.code) : error;
  });
});
