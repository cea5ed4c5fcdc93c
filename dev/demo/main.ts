import { setTimeout as sleep } from 'node:timers/promises';

import { DEMO_COLLEAGUE, DEMO_COMPANIES, DEMO_STAFF } from './cast';
import { loadDemo } from './load';
import { playOperator, REFUSED_ENDING } from './simulator';
import { startMailCatcher } from '../backend/mail-catcher';
import { mailTo } from '../backend/mailbox';
import { supabaseCommand } from '../backend/project';
import { signInMails } from '../backend/sign-in-mail';
import { startBackend } from '../backend/start';
import { tick } from '../backend/tick';
import { PORTS } from '../ports';
import { buildSite, serveSite } from '../web/site';

const { large, small, empty } = DEMO_COMPANIES;
const LOGINS: Record<string, string> = {
  [large.coordinator.email]: `${large.name}, 800 lines`,
  [DEMO_COLLEAGUE.email]: 'a second coordinator of the same company',
  [small.coordinator.email]: `${small.name}, 12 lines`,
  [empty.coordinator.email]: `${empty.name}, no lines yet`,
  [DEMO_STAFF.manager.email]: 'their account manager',
  [DEMO_STAFF.support.email]: 'a support operator',
};

/** A line for each mail to the demo's people, by a key that tells it from the others. */
async function readMail(): Promise<Map<unknown, string>> {
  const codes = (await signInMails()).filter(({ to }) => to in LOGINS);
  const letters = await mailTo(...Object.keys(LOGINS));
  return new Map<unknown, string>([
    ...codes.map(
      ({ tokenHash, to, code }) => [tokenHash, `Sign-in code for ${to}: ${code}`] as const,
    ),
    ...letters.map(
      ({ id, to, subject, text }) =>
        [id, `Mail to ${to}: ${subject} | ${text.split('\n')[0]}`] as const,
    ),
  ]);
}

async function repeat(pauseMs: number, work: () => Promise<void>): Promise<never> {
  for (;;) {
    await work().catch((error: Error) => console.error(`${work.name}: ${error.message}`));
    await sleep(pauseMs);
  }
}

async function main(): Promise<void> {
  process.on('exit', () => supabaseCommand('stop'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  await startBackend();
  await startMailCatcher();
  await loadDemo();
  await buildSite();
  await serveSite(PORTS.web);

  console.log(`\nLiniya is at http://127.0.0.1:${PORTS.web}\n\nSign in as:`);
  for (const [email, who] of Object.entries(LOGINS)) console.log(`  ${email.padEnd(26)}${who}`);
  console.log(`
The operator is simulated: it confirms a change after a few seconds, and refuses
any on a number that ends in ${REFUSED_ENDING}. Mailed codes appear below. Ctrl-C stops everything.
`);

  let printed = await readMail();
  async function printNewMail(): Promise<void> {
    const mail = await readMail();
    for (const [key, line] of mail) if (!printed.has(key)) console.log(line);
    printed = mail;
  }
  await Promise.all([repeat(1000, playOperator), repeat(5000, tick), repeat(500, printNewMail)]);
}

void main();
