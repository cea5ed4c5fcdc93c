import { createCompany } from '@/dev/fixtures/company';

import { button, expect, openAs } from './browser';

export const sheet = (page) => page.getByRole('dialog');

/** Number detail: a panel beside the table when wide, and the whole screen on a phone. */
export const detailOf = (page) =>
  page.viewportSize().width >= 1024
    ? page.getByRole('complementary', { name: 'Number detail' })
    : page.getByRole('main');

/** A row of Number detail, whose name goes on with its value. */
export const row = (page, title) =>
  detailOf(page).getByRole('button', { name: new RegExp(`^${title}`) });

export async function openLine(page, fields = {}, ...others) {
  const company = await createCompany({ lines: [fields, ...others] });
  const [line] = company.lines;
  await openAs(page, company.email, `/numbers/${line.id}`);
  return { company, line, detail: detailOf(page) };
}

/** Presses a sheet's last button and waits for the sheet to close. */
export async function finish(page, name = 'Confirm') {
  await button(sheet(page), name).click();
  await expect(sheet(page)).toBeHidden();
}

export async function chooseTariff(page, name) {
  await sheet(page).getByRole('radio', { name }).click();
  await button(sheet(page), 'Continue').click();
}
