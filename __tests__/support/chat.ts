import { button } from './browser';

export const SENDING = '**/functions/v1/sendMessage';

export const field = (page) => page.getByRole('textbox', { name: 'Message' });
export const message = (page, text) => page.getByRole('article').filter({ hasText: text });

/** The device's queued messages and drafts. */
export const unsentKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /\.(unsent|draft)\./.test(key)));

export async function write(page, text) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}
