import { say } from '@/dev/fixtures/chat';
import { createCompany, settlePending } from '@/dev/fixtures/company';
import { createStaff } from '@/dev/fixtures/people';

import { apiAs } from '../support/api';
import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';

test('the bell leads to each notice’s subject, and Settings silences a category @phone', async ({
  page,
}) => {
  const company = await createCompany({ lines: [{ label: '<i>Courier</i>' }, {}] });
  const support = await apiAs(await createStaff('support'));
  const api = await apiAs(company.email);
  await openAs(page, company.email, '/settings');
  const replies = page.getByRole('switch', { name: 'Chat replies' });
  await replies.click();
  await expect.poll(() => api.rpc('list_muted_categories')).toEqual(['chat']);
  await expect(replies).not.toBeChecked();

  await say(support, company, 'Not announced');
  await api.change([company.lines[1]], { type: 'suspend' });
  await settlePending(company);
  const { batchId } = await api.change([company.lines[0]], { type: 'suspend' });
  await settlePending(company, 'The switch is busy');

  await page.goto('/');
  await page.getByRole('link', { name: 'Notifications, unread: 2' }).click();
  await expect(page.getByRole('link', { name: 'More' })).toHaveAccessibleName('More');
  const failure = page.getByRole('link', { name: 'Suspension: failed' });
  await expect(failure).toContainText('<i>Courier</i>');
  await expectFinished(page, 'notifications');
  await failure.click();
  await expect(page).toHaveURL(`/activity/${batchId}`);
  await expect(shown(page, 'The switch is busy')).toBeVisible();

  await page.goBack();
  const unread = page.getByRole('img', { name: 'Unread' });
  await expect(unread).toHaveCount(1);
  await button(page, 'Mark all as read').click();
  await expect(unread).toHaveCount(0);
  expect(await api.rpc('count_unread_notifications')).toBe(0);
});
