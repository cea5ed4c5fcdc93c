import { callDatabase } from '../_shared/database.ts';
import { changePreviewRequestSchema } from '../_shared/domain/change.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { readBody } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';

serve(async (request) => {
  const coordinator = await requireCaller(request, 'coordinator');
  return callDatabase('preview_change', {
    p_coordinator_id: coordinator.id,
    p_request: await readBody(request, changePreviewRequestSchema),
  });
});
