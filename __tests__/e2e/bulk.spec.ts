import { operator } from '@/dev/backend/operator';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';

import { apiAs } from '../support/api';
import { button, expect, expectFinished, openAs, test } from '../support/browser';
import { chooseTariff, finish, sheet } from '../support/changes';

const ALL_SELECTED = '/numbers?select=all';
const bar = (page) => page.getByRole('toolbar');

test('a bulk change is previewed, followed line by line, and its failures are retried', async ({
  page,
}) => {
  const company = await createCompany({
    lines: [{}, {}, {}, {}, { label: 'On leave', status: 'suspended' }],
  });
  const batch = page.getByRole('main');
  await openAs(page, company.email, ALL_SELECTED);
  await button(bar(page), 'Tariff').click();
  await chooseTariff(page, 'Business Pro');
  await expect(sheet(page)).toContainText('Applies to 4 numbers');
  await expect(sheet(page)).toContainText('+600.00 UAH');
  await sheet(page)
    .getByRole('button', { name: '1 number skipped The number is suspended' })
    .click();
  await expect(sheet(page)).toContainText('On leave · +380');
  await expectFinished(page, 'bulk-preview');

  await refeedLine(company.lines[0], { tariffId: 'pro' });
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page).getByRole('alert')).toContainText('The price has changed');
  await expect(sheet(page)).toContainText('Applies to 3 numbers');
  await expect(sheet(page)).toContainText('+450.00 UAH');
  await finish(page);
  await expect(batch).toContainText('0 of 3 done3 numbers are waiting for the operator');

  const { rows } = await operator('listOperations', { companyRef: company.ref });
  await operator('settleOperations', { rows: [{ id: rows[0].id, state: 'done' }] });
  await settlePending(company, 'The switch did not answer');
  await page.reload();
  await expect(batch).toContainText('1 of 3 done2 numbers failed');
  await expect(batch).toContainText('1 number skippedIt is already set this way');
  await batch.getByRole('radio', { name: 'Failed 2' }).click();
  await expect(batch.getByRole('link')).toHaveText([/did not answer/, /did not answer/]);
  await expectFinished(page, 'batch');

  await button(batch, 'Retry failed').click();
  await expect(sheet(page)).toContainText('Monthly difference+300.00 UAHApplies to 2 numbers');
  await finish(page);
  expect(await settlePending(company)).toHaveLength(2);
  await expect(batch).toContainText('2 of 2 done');
  await button(batch, 'Back').click();
  await expect(batch).toContainText('A newer change to this setting has been sent since');
  await expect(button(batch, 'Retry failed')).toBeHidden();
});

test('a line that the preview skipped is not changed without a new preview @phone', async ({
  page,
}) => {
  const company = await createCompany({ lines: [{ status: 'suspended' }, {}] });
  const api = await apiAs(company.email);
  await api.change([company.lines[1]], { type: 'suspend', reason: 'lostOrStolen' });
  await openAs(page, company.email, ALL_SELECTED);
  await button(bar(page), 'Resume').click();
  await button(sheet(page), 'Continue').click();
  await expect(sheet(page)).toContainText('1 number skipped');

  await settlePending(company);
  await button(sheet(page), 'Confirm').click();

  await expect(sheet(page)).toContainText('A skipped number can now be changed too');
  await expect(sheet(page)).toContainText('Applies to 2 numbers');
  expect(await settlePending(company)).toEqual([]);
});

test('bulk editors touch only what was chosen, and rest while offline @desktop', async ({
  page,
  context,
}) => {
  const office = { target: '+380442000100' };
  const company = await createCompany({
    lines: [
      { services: ['voicemail', 'extra-data'], forwarding: { busy: office, unreachable: office } },
      { monthlyLimit: 50_000 },
      { status: 'suspended' },
    ],
  });
  const choose = (group, name) =>
    sheet(page).getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

  async function change(action, preview, edit = async () => {}) {
    await button(bar(page), action).click();
    await edit();
    await button(sheet(page), 'Continue').click();
    await expect(sheet(page)).toContainText(preview);
    await finish(page);
    await expect(page).toHaveURL(/\/activity\/./);
    await page.getByRole('navigation').getByRole('link', { name: 'Numbers' }).click();
    await page.getByRole('checkbox', { name: 'Select all 3', checked: false }).click();
  }

  await openAs(page, company.email, ALL_SELECTED);
  await change('Services', '+345.00 UAH', async () => {
    await choose('Europe bundle', 'Turn on');
    await choose('Voicemail', 'Turn off');
    await expectFinished(page, 'bulk-services');
  });
  await change('Forwarding', 'A number cannot forward calls to itself', async () => {
    await choose('When busy', 'Turn on');
    await sheet(page).getByLabel('When busy, forward to').fill(company.lines[1].msisdn.slice(3));
  });
  await change('Limit', 'Applies to 2 numbers1 number skipped', () =>
    sheet(page).getByLabel('Monthly limit').fill('500'),
  );
  await change('Resume', '2 numbers skippedThe number is already active');

  await settlePending(company);
  const api = await apiAs(company.email);
  const lines = await Promise.all(company.lines.map(api.line));
  expect(lines.map((line) => [line.serviceIds.sort(), line.forwarding])).toEqual([
    [['europe', 'extra-data'], { busy: { target: lines[1].msisdn }, unreachable: office }],
    [['europe'], {}],
    [[], {}],
  ]);
  expect(lines).toMatchObject(Array(3).fill({ status: 'active', monthlyLimit: 50_000 }));

  await context.setOffline(true);
  await expect(bar(page)).toContainText('You are offline');
  await expect(bar(page).getByRole('button', { disabled: false })).toHaveAccessibleName(
    'Clear selection',
  );
});
