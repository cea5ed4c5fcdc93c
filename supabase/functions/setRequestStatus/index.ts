import { statusUpdateSchema } from '../_shared/domain/request.ts';
import { serve } from '../_shared/http/serve.ts';
import { requestWrite } from '../_shared/request-write.ts';

serve(requestWrite('manager', 'set_request_status', statusUpdateSchema));
