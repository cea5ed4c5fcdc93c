import { thresholdRequestSchema } from '../_shared/domain/balance-threshold.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';

serve(coordinatorWrite('set_balance_threshold', thresholdRequestSchema));
