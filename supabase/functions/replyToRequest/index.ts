import { replySchema } from '../_shared/domain/request.ts';
import { serve } from '../_shared/http/serve.ts';
import { requestWrite } from '../_shared/request-write.ts';

serve(requestWrite('coordinator', 'reply_to_request', replySchema));
