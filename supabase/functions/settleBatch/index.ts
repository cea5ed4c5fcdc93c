import { callDatabase } from '../_shared/database.ts';
import { batchSettlementSchema } from '../_shared/domain/batch-settlement.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';

serve(async (request) => {
  const manager = await requireCaller(request, 'manager');
  const { key, input } = await readWrite(request, batchSettlementSchema);
  return callDatabase('settle_batch', { p_manager_id: manager.id, p_key: key, p_request: input });
});
