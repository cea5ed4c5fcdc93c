import { sql } from '@/dev/backend/database';
import { createCompany, settlePending } from '@/dev/fixtures/company';
import { issueDocument } from '@/dev/fixtures/files';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger, recentMonths } from '@/dev/sample/load';

import { button, expect, expectFinished, getLink, openAs, shown, test } from '../support/browser';
import { finish, sheet } from '../support/changes';
import { managedCompany } from '../support/managed-company';
import { expectLines, goToSection } from '../support/numbers';
import { createSpendingCompany } from '../support/spending-company';

test('Home lists a debt, an exceeded limit and unused lines with their amounts', async ({
  page,
}) => {
  const { company } = await createSpendingCompany();
  await openAs(page, company.email);

  await expect(getLink(page, 'In debt')).toContainText('−500.00 UAH');
  await expect(getLink(page, '1 number over its limit')).toContainText('100.00 UAH over');
  await expect(getLink(page, '2 numbers unused')).toContainText('They cost 450.00 UAH a month');
  await expectFinished(page, 'home');
});

test('all unused lines are suspended from Home', async ({ page }) => {
  const { company, api } = await createSpendingCompany();
  await openAs(page, company.email);

  await getLink(page, '2 numbers unused').click();
  await expectLines(page, ['Spare 1', 'Spare 2']);
  await button(page.getByRole('toolbar'), 'Suspend').click();
  await button(sheet(page), 'Continue').click();
  await expect(sheet(page)).toContainText('Applies to 2 numbers');
  await finish(page);
  await settlePending(company);
  await expect(shown(page, '2 of 2 done')).toBeVisible();

  const lines = await Promise.all(company.lines.map(api.line));
  expect(lines.map((line) => line.status)).toEqual(['active', 'suspended', 'suspended', 'active']);
  await goToSection(page, 'Home');
  await expect(getLink(page, '1 number over its limit')).toBeVisible();
  await expect(getLink(page, 'unused')).toBeHidden();
});

test('selecting a month in the chart shows its total @phone', async ({ page }) => {
  const { company } = await createSpendingCompany();
  const [previousMonth] = recentMonths(2);
  await feedLedger([charge(company.lines[0], 12_345, { postedAt: `${previousMonth}T12:00:00Z` })]);
  await openAs(page, company.email);

  await page.getByRole('radio', { name: '123.45' }).click();

  await expect(shown(page, /^Spent in/).locator('..')).toContainText('123.45 UAH');
});

async function createFailedChange() {
  const { company, api } = await managedCompany({ lines: [{ label: 'Gate' }, { label: 'Van' }] });
  await api.change([company.lines[0]], { type: 'suspend' });
  await settlePending(company);
  await api.change([company.lines[1]], { type: 'suspend' });
  await settlePending(company, 'The switch did not answer');
  return company;
}

test('the details of a failed change open Activity filtered to failures @phone', async ({
  page,
}) => {
  await openAs(page, (await createFailedChange()).email);

  await getLink(page, 'Details: 1 change failed').click();

  await expect(shown(page, 'The switch did not answer')).toBeVisible();
  await expect(shown(page, 'Van')).toBeVisible();
  await expect(shown(page, 'Gate')).toBeHidden();
  await expectFinished(page, 'activity-failed');
});

test('a failed change opens its line, selected @desktop', async ({ page }) => {
  await openAs(page, (await createFailedChange()).email);

  await page.getByRole('button', { name: '1 change failed' }).click();

  await expectLines(page, ['Van']);
  await expect(page.getByRole('toolbar')).toContainText('1 selected');
});

test('long-pending changes open their lines, selected, even if too many for a URL @phone', async ({
  page,
}) => {
  const { company, api } = await managedCompany({ lines: 151 });
  const { batchId } = await api.change(company.lines.slice(1), { type: 'suspend' });
  await sql(`update batches set created_at = now() - interval '2 hours' where id = $1`, [batchId]);
  await openAs(page, company.email);

  await page.getByRole('button', { name: '150 changes still pending' }).click();

  await expect(page.getByRole('toolbar')).toContainText('150 selected');
});

test('an account in debt opens its lines, selected @phone', async ({ page }) => {
  const company = await createCompany({
    accounts: [{ openingBalance: -100 }, { openingBalance: 100_000 }],
    lines: [{ label: 'Gate' }, { label: 'Van', account: 1 }],
  });
  await openAs(page, company.email);

  await getLink(page, 'In debt').click();

  await expectLines(page, ['Gate']);
  await expect(page.getByRole('toolbar')).toContainText('1 selected');
});

test('more documents to sign than one page holds are not given as an exact count @phone', async ({
  page,
}) => {
  const { company, manager } = await managedCompany();
  const columns = 'company_id, title, file_name, file_size, sha256, issued_by, sign_by';
  await sql(
    `insert into documents (${columns})
     select ${columns} from documents, generate_series(1, 30) where id = $1`,
    [await issueDocument(manager, company.id)],
  );

  await openAs(page, company.email);

  await expect(getLink(page, 'Over 30 documents to sign')).toBeVisible();
  await expectFinished(page, 'home-documents');
});
