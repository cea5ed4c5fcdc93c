import { changeRequestSchema } from '../_shared/domain/change.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';

serve(coordinatorWrite('request_change', changeRequestSchema));
