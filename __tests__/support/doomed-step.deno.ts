// Takes one real step of a build in a process of its own, which meets the fate that it is given.
const [reportId, fate] = Deno.args;

const send = fetch;
globalThis.fetch = async (url, init) => {
  const isSave = String(url).endsWith('/save_report_step');
  if (fate === 'cutOffFromStorage' && String(url).includes('/storage/v1/object/reports/')) {
    throw new TypeError('Connection reset');
  }
  if (isSave && fate === 'killedBeforeSaving') Deno.exit();
  const response = await send(url, init);
  if (isSave && fate === 'killedAfterSaving') Deno.exit();
  return response;
};

const { leaseStep, takeStep } = await import('../../supabase/functions/_shared/reports/step.ts');
// A straggler is handed a lease that has since been taken from it.
await takeStep(fate === 'straggling' ? JSON.parse(Deno.args[2]) : await leaseStep(reportId));
