import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger } from '@/dev/sample/load';
import { formatPhone } from '@domain/phone';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { chooseTariff, detailOf, finish, openLine, row, sheet } from '../support/changes';

const payloads = async (company) => (await settlePending(company)).map((it) => it.payload);
const toggle = (page, name) => sheet(page).getByRole('switch', { name });

test('acceptance 2: a label shows in the list, and a search finds it', async ({ page }) => {
  const company = await createCompany({ lines: [{}, { label: 'Reception' }] });
  const [list, detail] = [page.getByRole('main'), detailOf(page)];
  const openDetail = () => list.getByText(formatPhone(company.lines[0].msisdn)).click();
  await openAs(page, company.email, '/numbers');
  await openDetail();
  await button(detail, 'Edit label').click();

  const field = detail.getByRole('textbox', { name: 'Label' });
  await field.fill('x'.repeat(61));
  await field.press('Enter');
  await expect(detail.getByRole('alert')).toHaveText('A label can be at most 60 characters');
  await expectFinished(page, 'line-label');
  await field.fill('  Warehouse phone ');
  await page.goBack();
  await openDetail();
  await button(detail, 'Save').click();
  await expect(detail.getByRole('heading', { name: 'Warehouse phone' })).toBeVisible();
  await expect(button(detail, 'Edit label')).toBeFocused();

  await detail.getByRole('button', { name: /^(Back|Close number detail)$/ }).click();
  await expect(list.getByText('Reception')).toBeVisible();
  await page.getByLabel('Search numbers').fill('ware');
  await expect(list.getByText('Reception')).not.toBeInViewport();
  await expect(list.getByText('Warehouse phone')).toBeInViewport();
});

test('acceptance 3: a suspended number is pending first, and then takes only Resume', async ({
  page,
}) => {
  const { company, line, detail } = await openLine(page);
  const status = (name) => detail.getByText(name, { exact: true });
  await button(detail, 'Suspend').click();
  await sheet(page).getByRole('radio', { name: 'Lost or stolen' }).click();
  await finish(page, 'Suspend');
  await expect(status('Pending')).toBeVisible();
  await expect(detail.getByRole('link', { name: 'Request a new SIM' })).toHaveAttribute(
    'href',
    `/requests/new?type=accountAction&kind=replaceSim&reason=lostOrStolen&line=${line.id}`,
  );

  await settlePending(company);
  await expect(status('Suspended')).toBeVisible();
  await expect(page.getByText('Suspension confirmed')).toBeVisible();
  for (const title of ['Tariff', 'Services', 'Blocking', 'Forwarding']) {
    await expect(row(page, title)).toBeDisabled();
  }
  await expect(detail).toContainText('Resume it to make changes');
  await expect(row(page, 'Cost centre')).toBeEnabled();
  await expectFinished(page, 'line-suspended');

  await button(detail, 'Resume').click();
  await expect(sheet(page)).toContainText('This SIM was reported lost or stolen');
  await finish(page, 'Resume');
  await settlePending(company);
  await expect(status('Active')).toBeVisible();
  await expect(row(page, 'Tariff')).toBeEnabled();
});

test('acceptance 4: a second tariff change is refused, and the first one’s failure stays in view', async ({
  page,
}) => {
  const { company, detail } = await openLine(page);
  await row(page, 'Tariff').click();
  await expect(sheet(page).getByRole('radio')).toHaveCount(4);
  await chooseTariff(page, 'Business Pro');
  await expect(sheet(page)).toContainText('Monthly difference+150.00 UAH');
  await finish(page);

  await row(page, 'Tariff.*Pending').click();
  await chooseTariff(page, 'Business Max');
  await expect(sheet(page).getByRole('alert')).toHaveText('A change is already in progress');
  await expectFinished(page, 'tariff-in-progress');
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();

  expect(await settlePending(company, 'The account is in debt')).toHaveLength(1);
  await page.reload();
  await expect(detail.getByRole('alert')).toContainText(
    'Tariff change failedThe account is in debt',
  );
  await expect(row(page, 'Tariff')).toHaveText('TariffBusiness Start');
  await button(detail, 'History').click();
  await expect(sheet(page)).toContainText(
    'Oksana HnatiukFailedTariff: Business Start → Business ProThe account is in debt',
  );
  await expectFinished(page, 'line-history');
});

test('acceptance 5: forwarding refuses the line’s own number, and what is not a number', async ({
  page,
}) => {
  const unreachable = { target: '+380442000100' };
  const { company, line } = await openLine(page, { forwarding: { unreachable } });
  await row(page, 'Forwarding').click();
  await toggle(page, 'Always').click();
  await expect(sheet(page).getByRole('switch')).toHaveCount(1);

  const [ITSELF, NOT_A_NUMBER] = ['cannot forward calls to itself', 'Enter a full phone number'];
  for (const [typed, error] of [
    [line.msisdn, ITSELF],
    ['050 123 45 6', NOT_A_NUMBER],
    [line.msisdn.replace(/^\+38(...)(...)(..)/, '+38 ($1) $2-$3-'), ITSELF],
    ['112', NOT_A_NUMBER],
    [line.msisdn.slice(4), ITSELF],
    ['+380501234567 ext. 12', NOT_A_NUMBER],
  ]) {
    await sheet(page).getByLabel('Forward all calls to').fill(typed);
    await button(sheet(page), 'Save').click();
    await expect(sheet(page).getByRole('alert')).toContainText(error);
  }
  expect(await settlePending(company)).toEqual([]);

  await toggle(page, 'Always').click();
  await toggle(page, 'When unreachable').click();
  await toggle(page, 'When no answer').click();
  await sheet(page).getByLabel('When no answer, forward to').fill('050 123 45 67');
  await sheet(page).getByRole('radio', { name: '15' }).click();
  await expectFinished(page, 'forwarding');
  await finish(page, 'Save');
  expect(await payloads(company)).toEqual([
    { forwarding: { noAnswer: { target: '+380501234567', delaySec: 15 }, unreachable: null } },
  ]);
  await expect(row(page, 'Forwarding')).toContainText('When no answer: +380 50 123 45 67, 15 s');
});

test('spending is shown, limited and blocked, and services are confirmed with their fees @phone', async ({
  page,
}) => {
  const fields = { services: ['voicemail'], remainingMinutes: 1240, remainingDataMb: 5632 };
  const company = await createCompany({ lines: [fields, { costCentre: 'Logistics' }] });
  const [line] = company.lines;
  const detail = detailOf(page);
  await feedLedger([charge(line, 15_000), charge(line, 26_740, { category: 'roaming' })]);
  await openAs(page, company.email, `/numbers/${line.id}`);
  await expect(detail).toContainText('This month417.40 UAHRoaming267.40Subscription150.00');
  await expect(detail).toContainText('Remaining1,240Minutes5.5 GBData');

  await row(page, 'Cost centre').click();
  await sheet(page).getByLabel('Cost centre name').fill('logi');
  await sheet(page).getByRole('radio', { name: 'Logistics' }).click();
  await finish(page, 'Save');
  await expect(row(page, 'Cost centre')).toContainText('Logistics');

  await row(page, 'Limit').click();
  await expect(sheet(page)).toContainText('It does not cut service');
  await sheet(page).getByLabel('Monthly limit').fill('1,234');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('thousands or decimals');
  await sheet(page).getByLabel('Monthly limit').fill('400,50');
  await button(sheet(page), 'Close').click();
  await button(sheet(page), 'Keep editing').click();
  await finish(page, 'Save');
  await expect(detail.getByRole('alert')).toContainText('Over the limit by 16.90 UAH');
  await button(detail, 'Block paid extras').click();
  await expect(row(page, 'Blocking')).toContainText('Pending');

  await row(page, 'Services').click();
  for (const name of ['Voicemail', 'Europe bundle', 'Hidden number']) {
    await toggle(page, name).click();
  }
  await button(sheet(page), 'Continue').click();
  await expect(sheet(page)).toContainText('Monthly difference+165.00 UAHOne-time fee50.00 UAH');
  await expectFinished(page, 'services-confirm');
  await finish(page);
  expect(await payloads(company)).toEqual([
    { services: { internationalCalls: true, roaming: true, premiumSms: true } },
    { services: { voicemail: false, europe: true, 'hidden-number': true } },
  ]);
  await expect(row(page, 'Services')).toContainText('Europe bundle, Hidden number');

  await button(detail, 'Block calls and data').click();
  await finish(page);
  expect(await payloads(company)).toEqual([{ services: { outgoingCalls: true, data: true } }]);
});

test('a slow change and a lost reply are retried as one operation @desktop', async ({ page }) => {
  await page.clock.install();
  const { company } = await openLine(page);
  const replies = [
    () => {},
    (route) => route.abort(),
    (route, response) => route.fulfill({ response }),
  ];
  await page.route('**/requestChange', async (route) =>
    replies.shift()(route, await route.fetch()),
  );
  await row(page, 'Tariff').click();
  await chooseTariff(page, 'Business Pro');

  await button(sheet(page), 'Confirm').click();
  await expect(button(sheet(page), 'Confirm')).toHaveAttribute('aria-busy', 'true');
  await page.clock.runFor(5000);
  await expect(sheet(page)).toContainText('This is taking longer than usual');
  await button(sheet(page), 'Retry').click();
  await expect(sheet(page).getByRole('alert')).toContainText('No connection to the operator');

  await finish(page);
  expect(replies).toEqual([]);
  expect(await payloads(company)).toEqual([{ tariffId: 'pro' }]);
  await expect(page.getByText('Tariff change confirmed')).toBeVisible();
});

test('offline, every change is disabled with the reason, and what was typed stays', async ({
  page,
  context,
}) => {
  const { detail } = await openLine(page, { label: 'Courier 14' });
  await row(page, 'Cost centre').click();
  await sheet(page).getByLabel('Cost centre name').fill('Sales');
  await context.setOffline(true);
  await expect(sheet(page)).toContainText('You are offline. Changes need a connection.');
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await context.setOffline(false);
  await finish(page, 'Save');
  await expect(row(page, 'Cost centre')).toContainText('Sales');

  await context.setOffline(true);
  await expect(detail).toContainText('You are offline. Changes need a connection.');
  await expect(shown(page, /Offline · last updated/)).toBeVisible();
  await expect(button(detail, 'Suspend')).toBeDisabled();
  await expect(
    detail.getByRole('button', { name: /^(?!Back|Close|History)/, disabled: false }),
  ).toHaveCount(0);
  await expectFinished(page, 'line-offline');
});

test('another company’s number, a closed one and a broken link are not found @phone', async ({
  page,
}) => {
  const [own, foreign] = await Promise.all([createCompany(), createCompany()]);
  await refeedLine(own.lines[0], { status: 'closed' });
  await openAs(page, own.email, '/activity/cut-short');
  await expect(page.getByText('Change not found')).toBeVisible();
  for (const { id } of [foreign.lines[0], own.lines[0]]) {
    await page.goto(`/numbers/${id}`);
    await expect(detailOf(page)).toContainText('Number not found');
  }
  await expectFinished(page, 'line-not-found');
});
