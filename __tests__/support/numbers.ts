import { expect } from './browser';

export const searchBox = (page) => page.getByRole('searchbox', { name: 'Search numbers' });

/** The lines that are drawn: the table's rows, or the phone's items in either mode. */
export function drawnLines(page) {
  return page
    .getByRole('main')
    .locator('[role=row], [role=link], [role=checkbox]')
    .filter({ hasText: '+380', visible: true });
}

export const lineWith = (page, text) => drawnLines(page).filter({ hasText: text });

/** Top to bottom, which a virtual list's order in the page need not be. */
export async function expectLines(page, texts, pollOptions) {
  const read = (rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.textContent);
  await expect
    .poll(() => drawnLines(page).evaluateAll(read), pollOptions)
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}

export const siteIsStored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export const goToSection = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();
