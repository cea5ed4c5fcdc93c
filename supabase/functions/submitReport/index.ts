import { inBackground } from '../_shared/background.ts';
import { reportSubmissionSchema } from '../_shared/domain/report.ts';
import { serve } from '../_shared/http/serve.ts';
import { coordinatorWrite } from '../_shared/http/write.ts';
import { startStep } from '../_shared/reports/dispatch.ts';

const queue = coordinatorWrite('submit_report', reportSubmissionSchema);

serve(async (request) => {
  const queued = (await queue(request)) as { reportId: string };
  inBackground(startStep(queued.reportId));
  return queued;
});
