import { createCompany, settlePending } from '@/dev/fixtures/company';
import { createCoordinator } from '@/dev/fixtures/people';

import { apiAs } from '../support/api';
import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { csv, WINDOWS_1251, workbook } from '../support/tables';

async function chooseFile(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function mapColumn(page, field, heading) {
  await button(page, `${field}: Do not import`).click();
  await page.getByRole('radio', { name: heading }).click();
}

test("an import is mapped and previewed, and a colleague's edit gives a new preview", async ({
  page,
}) => {
  const company = await createCompany({ lines: [{ label: 'Desk', costCentre: 'Office' }, {}, {}] });
  const [canteen, driver, third] = company.lines;
  const colleague = await apiAs(await createCoordinator(company.ref));
  await openAs(page, company.email, '/numbers/import');
  await expect(shown(page, 'A blank cell keeps the current value.')).toBeVisible();
  await expectFinished(page, 'import-file');

  await chooseFile(page, 'old.csv', WINDOWS_1251);
  await expect(page.getByRole('alert')).toContainText('Save it as CSV UTF-8');

  await chooseFile(
    page,
    'Список.csv',
    csv(
      'Staff phones',
      'Телефон;Who;Відділ;Budget',
      `${canteen.msisdn.slice(3)};Їдальня;;250,50`,
      `${driver.msisdn};Driver 1;Logistics;`,
      '',
      '3,80501E+11;Courier;;',
      `${third.msisdn};Gate;;1,234`,
    ),
  );
  await expect(shown(page, 'Changes: 1')).toBeVisible();
  await page.getByRole('button', { name: 'Columns' }).click();
  await mapColumn(page, 'Label', 'Who');
  await mapColumn(page, 'Limit', 'Budget');
  await expectFinished(page, 'import-columns');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Desk → Їдальня')).toBeVisible();
  await expectFinished(page, 'import-preview');

  await page.getByRole('radio', { name: 'Errors: 2' }).click();
  await expect(shown(page, 'The spreadsheet has cut this number’s digits')).toBeVisible();
  await expect(shown(page, 'This could be thousands or decimals')).toBeVisible();
  await expect(shown(page, /^(Row )?7$/)).toBeVisible();
  await expectFinished(page, 'import-errors');

  const edit = { lineId: canteen.id, notes: { label: 'Kitchen' } };
  await colleague.write('saveNotes', { kind: 'notes', rows: [edit] });
  await button(page, 'Update 2 numbers').click();
  await expect(shown(page, 'Nothing was saved')).toBeVisible();
  await expect(shown(page, 'Kitchen → Їдальня')).toBeVisible();
  expect((await colleague.line(canteen)).label).toBe('Kitchen');
  expect((await colleague.line(driver)).label).toBeNull();

  await button(page, 'Update 2 numbers').click();
  await expect(shown(page, '2 numbers updated')).toBeVisible();
  await expectFinished(page, 'import-saved');
  expect(await Promise.all(company.lines.map(colleague.line))).toMatchObject([
    { label: 'Їдальня', costCentre: 'Office', monthlyLimit: 25_050 },
    { label: 'Driver 1', costCentre: 'Logistics', monthlyLimit: null },
    { label: null, monthlyLimit: null },
  ]);
  await page.getByRole('link', { name: 'See what changed' }).click();
  await expect(shown(page, 'Список.csv')).toBeVisible();
});

test('40 new hires get a name, cost centre, tariff and block in one import and two bulk changes', async ({
  page,
}) => {
  const company = await createCompany({ lines: 45 });
  const hires = company.lines.slice(0, 40);
  const rows = hires.map(({ msisdn }, n) => [Number(msisdn.slice(4)), `Hire ${n + 1}`, 'Lviv hub']);
  await openAs(page, company.email, '/numbers');

  await page.getByRole('link', { name: 'Import' }).click();
  await chooseFile(
    page,
    'hires.xlsx',
    await workbook({ Hires: [['Phone', 'Full name', 'Department'], ...rows] }),
  );
  await button(page, 'Update 40 numbers').click();
  await button(page, 'Select for more changes').click();

  async function changeAll(editor, choose) {
    await button(page.getByRole('toolbar'), editor).click();
    await choose.click();
    await button(page, 'Continue').click();
    await expect(shown(page, 'Applies to 40 numbers')).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(shown(page, '0 of 40 done')).toBeVisible();
    await settlePending(company);
    await expect(shown(page, '40 of 40 done')).toBeVisible();
    await page.goBack();
  }
  await changeAll('Tariff', page.getByRole('radio', { name: 'Business Pro' }));
  await button(page, 'Select found').click();
  const roaming = page.getByRole('radiogroup', { name: 'Roaming' });
  await changeAll('Blocking', roaming.getByRole('radio', { name: 'Block' }));

  const { lines } = await (await apiAs(company.email)).sync();
  expect(company.lines.map(({ id }) => lines.find((line) => line.id === id))).toMatchObject([
    ...rows.map(([, label, costCentre]) => ({
      label,
      costCentre,
      tariffId: 'pro',
      serviceIds: ['roaming'],
    })),
    ...Array(5).fill({ label: null, costCentre: null, tariffId: 'start', serviceIds: [] }),
  ]);
});
