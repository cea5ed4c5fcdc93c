import memoize from 'lodash/memoize';

import { DEMO_COMPANIES } from './cast';
import { loadCompanies } from './companies';
import { loadLedger } from './ledger';
import type { DemoTools } from './part';
import { DEMO_PARTS } from './parts';
import { apiAs } from '../backend/api';
import { sql } from '../backend/database';
import { settlePending } from '../fixtures/company';

const sessionOf = memoize(apiAs);

const tools: DemoTools = {
  as: ({ email }) => sessionOf(email),
  async settle(error) {
    for (const company of Object.values(DEMO_COMPANIES)) await settlePending(company, error);
  },
};

/** Runs a step, telling it when it last finished on this database. */
async function step(
  name: string,
  run: (lastRun: Date | undefined) => Promise<void>,
): Promise<void> {
  const [last] = await sql<{ at: Date }>('select at from dev.demo_steps where name = $1', [name]);
  if (!last) console.log(`Loading the demo: ${name}…`);
  const startedAt = new Date();
  await run(last?.at);
  await sql('insert into dev.demo_steps values ($1, $2) on conflict (name) do update set at = $2', [
    name,
    startedAt,
  ]);
}

const once = (name: string, run: () => Promise<void>): Promise<void> =>
  step(name, async (lastRun) => (lastRun ? undefined : run()));

/** Loads what is missing and brings the ledgers up to today. Changes made since are kept. */
export async function loadDemo(): Promise<void> {
  await once('companies', loadCompanies);
  for (const company of Object.values(DEMO_COMPANIES)) {
    await step(`the ledger of ${company.name}`, (since) => loadLedger(company, since));
  }
  for (const [name, part] of Object.entries(DEMO_PARTS)) await once(name, () => part.load(tools));
}
