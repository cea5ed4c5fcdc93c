import { formatPhone } from '@domain/phone';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { finish, sheet } from '../support/changes';
import { managedCompany } from '../support/managed-company';

/** Opens the manager's queue with one pending batch that suspends three lines. */
async function openQueueWithBatch(page) {
  const { company, api, managerEmail } = await managedCompany({ lines: 3 });
  await api.change(company.lines, { type: 'suspend' });
  await openAs(page, managerEmail, '/staff/queue?tab=changes');
  return { company, api };
}

async function getLineStatuses(api, company) {
  const lines = await Promise.all(company.lines.map(api.line));
  return lines.map((line) => line.status);
}

test('a manager completes a whole batch at once', async ({ page }) => {
  const { company, api } = await openQueueWithBatch(page);

  await button(page, 'Complete all').click();
  await finish(page, 'Complete');

  await expect(shown(page, 'No line changes are waiting')).toBeVisible();
  expect(await getLineStatuses(api, company)).toEqual(['suspended', 'suspended', 'suspended']);
});

test('a manager fails one operation and the rest of its batch stays pending', async ({ page }) => {
  const { company, api } = await openQueueWithBatch(page);

  await page.getByRole('button', { name: 'Settle one by one' }).click();
  await button(page, `Fail: ${formatPhone(company.lines[0].msisdn)}`).click();
  await sheet(page).getByLabel('Reason').fill('The switch did not answer');
  await finish(page, 'Fail');

  await expect(shown(page, '2 of 3 pending')).toBeVisible();
  expect(await getLineStatuses(api, company)).toEqual(['active', 'pending', 'pending']);
  await expectFinished(page, 'queue-changes');
});
