import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger } from '@/dev/sample/load';
import { formatPhone } from '@domain/phone';

import {
  button,
  expect,
  expectFinished,
  openAs,
  PHONE,
  shown,
  signInThroughScreens,
  test,
} from '../support/browser';
import { chooseTariff, finish, sheet } from '../support/changes';
import { drawnLines, expectLines, goToSection, lineWith, searchBox } from '../support/numbers';

const ROW_HEIGHT = 48;

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const drivers = (count) => Array.from({ length: count }, (_, n) => ({ label: `Driver ${n + 1}.` }));
const bar = (page) => page.getByRole('toolbar');

async function tickFilter(page, filter, option) {
  await page
    .getByRole('button', { name: new RegExp(`^${filter}`) })
    .first()
    .click();
  await sheet(page).getByRole('checkbox', { name: option }).click();
  await button(sheet(page), 'Done').click();
}

test('filters and sorting narrow and order the numbers, and survive a reload', async ({
  page,
  hasTouch,
}) => {
  const { email, lines } = await createCompany({
    accounts: [{}, { name: 'Branch' }],
    lines: [
      { label: 'Idle', costCentre: 'Sales, East', lastUsedAt: daysAgo(31) },
      { label: 'Talker', tariffId: 'pro', monthlyLimit: 50_000, lastUsedAt: daysAgo(29) },
      { label: 'On leave', status: 'suspended', costCentre: 'none', lastUsedAt: daysAgo(90) },
      { label: 'Remote', account: 1, costCentre: 'Sales' },
    ],
  });
  await feedLedger([charge(lines[1], 61_240), charge(lines[3], 15_000)]);
  await openAs(page, email, '/numbers');
  await expectLines(page, ['Idle', 'Talker', 'On leave', 'Remote']);
  for (const fact of [formatPhone(lines[1].msisdn), 'Business Pro', 'Active', '612.40']) {
    await expect(lineWith(page, 'Talker')).toContainText(fact);
  }
  await expectFinished(page, 'numbers');

  for (const [filter, option, found] of [
    ['Status', 'Suspended', 'On leave'],
    ['Tariff', 'Business Pro', 'Talker'],
    ['Account', 'Branch', 'Remote'],
    ['Cost centre', 'Sales, East', 'Idle'],
    ['Cost centre', 'No cost centre', 'Talker'],
    ['Usage', 'Over the limit', 'Talker'],
  ]) {
    await tickFilter(page, filter, option);
    await expectLines(page, [found]);
    await button(page, hasTouch ? 'All 4' : 'Reset filters').click();
  }

  if (hasTouch) {
    await button(page, 'Sort').click();
    await sheet(page).getByRole('radio', { name: 'Spend' }).click();
    await button(sheet(page), 'Done').click();
  } else {
    await button(page, 'Spend, UAH').click();
  }
  await tickFilter(page, 'Status', 'Active');
  await expect(page).toHaveURL('/numbers?status=active&sort=-spend');
  await page.reload();
  await expectLines(page, ['Talker', 'Remote', 'Idle']);
  await expect(shown(page, '3 of 4')).toBeVisible();

  await tickFilter(page, 'Usage', 'Unused');
  await expectLines(page, ['Idle']);
  await searchBox(page).fill('talker');
  await expect(shown(page, 'No numbers match')).toBeVisible();
  await expectFinished(page, 'numbers-no-match');
  await button(page, 'Show all numbers').click();
  await expectLines(page, ['Talker', 'Remote', 'Idle', 'On leave']);
  await expect(searchBox(page)).toHaveValue('');
});

test('1,001 lines are listed, counted, pasted, selected and changed', async ({ page }) => {
  const company = await createCompany({ lines: drivers(1001) });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/rpc/sync_lines', async (route) => {
    if (route.request().postDataJSON().p_cursor) await held;
    await route.continue();
  });
  await openAs(page, company.email, '/numbers?select=all');
  await expect(page.getByRole('progressbar', { name: / of 1,001$/ })).toBeVisible();
  await expect(lineWith(page, 'Driver').first()).toBeVisible();
  await expect(bar(page)).toBeHidden();
  release();
  await expect(bar(page)).toContainText('1,001 selected');
  await expect(shown(page, /^(All 1,001|1,001 on 1 account)$/)).toBeVisible();
  await lineWith(page, 'Driver 2.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(lineWith(page, 'Driver 1001.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  const column = company.lines.slice(1).map(({ msisdn }) => `0${formatPhone(msisdn).slice(5)}`);
  await searchBox(page).fill(['Phone', '050 123 45 6', ...column, '+380671112233'].join('\r\n'));
  await expect(shown(page, 'Found 1,000 of 1,002 listed numbers')).toBeInViewport();
  await expect(shown(page, 'Not on this contract: 050 123 45 6, +380671112233')).toBeVisible();
  await expect(shown(page, '1 selected number is hidden')).toBeVisible();
  await expectFinished(page, 'numbers-pasted');
  await button(page, 'Select found').click();
  await expect(bar(page)).toContainText('1,000 selected');

  await button(page, 'Clear search').click();
  await page.getByRole('checkbox', { name: 'Select all 1,001' }).click();
  await button(bar(page), 'Tariff').click();
  await chooseTariff(page, 'Business Pro');
  await expect(sheet(page)).toContainText('Applies to 1,001 numbers');
  await finish(page);
  expect(await settlePending(company)).toHaveLength(1001);
});

test('the table is worked by keyboard and shift-click, and keeps its place @desktop', async ({
  page,
}) => {
  const { email, lines } = await createCompany({ lines: [...drivers(80), { label: 'Reception' }] });
  const [table, detail] = [page.getByRole('grid'), page.getByRole('complementary')];
  const scrollTop = () => table.evaluate((element) => element.scrollTop);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await openAs(page, email, '/numbers');
  await lineWith(page, 'Driver 2.').getByRole('checkbox').click();
  await lineWith(page, 'Driver 6.')
    .getByRole('checkbox')
    .click({ modifiers: ['Shift'] });
  await expect(bar(page)).toContainText('5 selected');
  await press('Escape');
  await expect(bar(page)).toBeHidden();

  await press('/', ...'driver', 'ArrowDown');
  await expect(page).toHaveURL('/numbers?q=driver');
  await press('Space', 'End', 'Shift+ArrowUp', 'ArrowUp');
  await expect(bar(page)).toContainText('3 selected');
  await expect(lineWith(page, 'Driver 80.')).toBeInViewport();
  const scrolled = await scrollTop();
  await press('Enter');
  await expect(page).toHaveURL(`/numbers/${lines[77].id}?q=driver`);
  await expect(page).toHaveTitle('Driver 78. · Liniya');
  await expect(table).toBeFocused();
  await expectFinished(page, 'numbers-beside-detail');

  await lineWith(page, 'Driver 75.').click();
  await expect(detail).toContainText('Driver 75.');
  await page.goBack();
  await expect(detail).toContainText('Driver 78.');
  await button(detail, 'Suspend').click();
  await expectFinished(page, 'numbers-under-dialog');
  await press('Escape');
  await expect(sheet(page)).toBeHidden();
  await expect(detail).toBeVisible();
  await detail.getByRole('link', { name: /golden/i }).click();
  await expect(table).toBeHidden();
  await page.goBack();
  await expect(lineWith(page, 'Driver 78.')).toBeInViewport();

  await press('Escape');
  await expect(page).toHaveURL('/numbers?q=driver');
  await expect(page).toHaveTitle('Numbers · Liniya');
  await expect(table).toBeFocused();
  await expect(bar(page)).toContainText('3 selected');
  expect(await scrollTop()).toBe(scrolled);
  await press('ControlOrMeta+a', 'Home', 'Enter');
  await expect(bar(page)).toContainText('80 selected');

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(page.getByRole('columnheader')).toHaveText(['Number', 'Status']);
  await expect(lineWith(page, 'Driver 1.')).toContainText(formatPhone(lines[0].msisdn));
  await expectFinished(page, 'numbers-beside-detail');
});

test('the table fills its viewport at any scroll offset, and a search returns to the top @desktop', async ({
  page,
}) => {
  const { email } = await createCompany({ lines: drivers(200) });
  const table = page.getByRole('grid');
  await openAs(page, email, '/numbers');
  await lineWith(page, 'Driver 1.').hover();

  await page.mouse.wheel(0, 100 * ROW_HEIGHT);
  await expect(lineWith(page, 'Driver 101.')).toBeInViewport();
  await expect(lineWith(page, 'Driver 115.')).toBeInViewport();
  expect(await table.getByRole('row').count()).toBeLessThan(30);

  await page.getByRole('searchbox').fill('driver');
  await expect(lineWith(page, 'Driver 1.')).toBeInViewport();
});

test('a shared link opens through sign-in, and the next person gets nothing of it @desktop', async ({
  page,
}) => {
  const [first, next] = await Promise.all([
    createCompany({ lines: [{ label: 'Lab A+B', costCentre: 'R&D' }, { label: 'Lab A+B 2' }] }),
    createCompany({ lines: 0 }),
  ]);
  const [{ id, msisdn }] = first.lines;
  await page.goto(`/numbers/${id}?q=a%2Bb&costCentre=R%26D`);
  await signInThroughScreens(page, first.email);
  await expect(page.getByRole('complementary')).toContainText(formatPhone(msisdn));
  await expect(searchBox(page)).toHaveValue('a+b');
  await expectLines(page, [formatPhone(msisdn)]);
  await drawnLines(page).getByRole('checkbox').click();

  await goToSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await signInThroughScreens(page, next.email);
  await goToSection(page, 'Numbers');
  await expect(shown(page, 'No numbers on this contract')).toBeVisible();
  await expect(bar(page)).toBeHidden();
  await expectFinished(page, 'numbers-empty');

  expect(sent.find((request) => request.includes('sync_lines'))).toContain('"p_cursor":null');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const place of [sent.join(), stored, await page.content()]) {
    expect(place).not.toMatch(new RegExp(`${id}|${first.id}|${msisdn.slice(1)}|Lab A`));
  }
});

const WITHIN_TEN_SECONDS = { timeout: 10_000 };

test('changes cross between a phone, a desktop and the operator with no reload @desktop', async ({
  page,
  otherBrowser,
}) => {
  const company = await createCompany({ lines: drivers(3) });
  const phone = await otherBrowser(PHONE);
  await openAs(page, company.email, '/numbers?select=all');
  await openAs(phone, company.email, '/numbers');
  await expect(bar(page)).toContainText('3 selected');

  await lineWith(phone, 'Driver 1.').click();
  await button(phone, 'Edit label').click();
  await phone.getByRole('textbox', { name: 'Label' }).fill('Gate');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('heading', { name: 'Gate' })).toBeVisible();
  await button(phone, 'Back').click();
  await refeedLine(company.lines[2], { status: 'closed' });
  await expectLines(page, ['Gate', 'Driver 2.'], WITHIN_TEN_SECONDS);
  await expect(bar(page)).toContainText('2 selected');

  await button(bar(page), 'Tariff').click();
  await chooseTariff(page, 'Business Pro');
  await finish(page);
  await settlePending(company);
  await expectLines(phone, ['Business Pro', 'Business Pro'], WITHIN_TEN_SECONDS);
});

test('polling rests while the page is hidden, and catches up when it is shown @desktop', async ({
  page,
}) => {
  const { email, lines } = await createCompany({ lines: drivers(1) });
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await page.clock.install();
  await openAs(page, email, '/numbers');
  await expectLines(page, ['Active']);
  await Promise.all([page.waitForResponse('**/rpc/pulse'), page.clock.runFor(5000)]);

  await setVisibility('hidden');
  const polls = [];
  page.on('request', (request) => request.url().endsWith('/pulse') && polls.push(request));
  await refeedLine(lines[0], { status: 'suspended' });
  await page.clock.runFor(60_000);
  await page.clock.pauseAt(Date.now() + 300_000);
  await expectLines(page, ['Active']);
  expect(polls).toHaveLength(0);

  await setVisibility('visible');
  await expect.poll(() => polls.length).toBe(1);
  await page.clock.resume();
  await expectLines(page, ['Suspended']);
});

test('a long list updates behind an open number @phone', async ({ page }) => {
  const company = await createCompany({ lines: drivers(300) });
  await openAs(page, company.email, '/numbers?sort=label');
  await lineWith(page, 'Driver 1.').click();

  await button(page, 'Edit label').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Warehouse');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Warehouse' })).toBeVisible();
  await button(page, 'Back').click();

  await expect(lineWith(page, 'Driver 2.')).toBeInViewport();
  expect(await drawnLines(page).count()).toBeLessThan(50);
});
