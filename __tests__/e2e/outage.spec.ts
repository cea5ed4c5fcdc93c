import { sql } from '@/dev/backend/database';
import { startMailCatcher } from '@/dev/backend/mail-catcher';
import { mailTo } from '@/dev/backend/mailbox';
import { supabaseCommand } from '@/dev/backend/project';
import { startBackend } from '@/dev/backend/start';
import { tick } from '@/dev/backend/tick';
import { settlePending } from '@/dev/fixtures/company';
import { issueDocument } from '@/dev/fixtures/files';
import { PORTS } from '@/dev/ports';
import { waitFor } from '@/dev/wait-for';

import { button, expect, test } from '../support/browser';
import { chooseTariff, finish, openLine, row, sheet } from '../support/changes';
import { managedCompany } from '../support/managed-company';

const COMPANY_FILTER = 'notification_id in (select id from notifications where company_id = $1)';

/** Runs the tick, and returns the last delivery error of the company's queued mail. */
async function attemptDelivery(company) {
  await tick();
  const query = `select last_error from private.outbox where ${COMPANY_FILTER}`;
  return (await sql(query, [company.id]))[0]?.last_error;
}

test.afterEach(() => startBackend());

test('a change drafted before a backend restart is sent once after it @outage', async ({
  page,
}) => {
  const { company } = await openLine(page);
  await row(page, 'Tariff').click();
  await chooseTariff(page, 'Business Pro');
  await expect(button(sheet(page), 'Confirm')).toBeEnabled();

  supabaseCommand('stop');
  await expect(sheet(page)).toContainText('You are offline');
  await startBackend();
  await finish(page);

  expect(await settlePending(company)).toMatchObject([{ payload: { tariffId: 'pro' } }]);
});

test('mail queued while the SMTP server is down is delivered once @outage', async () => {
  await startBackend(PORTS.outageSmtp);
  const { company, manager } = await managedCompany();
  await issueDocument(manager, company.id);
  const deliveryError = await waitFor('a delivery error', () => attemptDelivery(company));
  expect(deliveryError).toContain('ECONNREFUSED');

  await startMailCatcher(PORTS.outageSmtp);
  await sql(`update private.outbox set due_at = now() where ${COMPANY_FILTER}`, [company.id]);

  await expect.poll(() => attemptDelivery(company)).toBeUndefined();
  expect(await mailTo(company.email)).toHaveLength(1);
});
