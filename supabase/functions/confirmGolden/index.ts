import { goldenRequestSchema } from '../_shared/domain/golden.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';

serve(coordinatorWrite('confirm_golden', goldenRequestSchema));
