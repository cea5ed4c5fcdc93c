import { savedReportEditSchema } from '../_shared/domain/report.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';

serve(coordinatorWrite('edit_saved_report', savedReportEditSchema));
