import times from 'lodash/times';

import { sql } from '@/dev/backend/database';
import { createCompany } from '@/dev/fixtures/company';
import { blankPdf, uploadAs } from '@/dev/fixtures/files';
import { createCoordinator, endRateMinute } from '@/dev/fixtures/people';

import { apiAs } from '../support/api';

async function twoColleagues() {
  const company = await createCompany();
  const emails = [company.email, await createCoordinator(company.ref)];
  return [company, ...(await Promise.all(emails.map(apiAs)))];
}

async function repeat(count, call) {
  for (let done = 0; done < count; done += 10) await Promise.all(times(10, call));
}

test('a person calls functions 600 times a minute at most', async () => {
  const [company, hasty, colleague] = await twoColleagues();
  const save = (api) =>
    api.write('setBalanceThreshold', { accountId: company.accounts[0].id, threshold: 1 });

  // One statement counts the first 590, so that a slow computer still fits all in one minute.
  await sql(
    'select private.count_call(id) from coordinators, generate_series(1, 590) where email = $1',
    [company.email],
  );
  await repeat(10, () => save(hasty));
  await expect(save(hasty)).rejects.toMatchObject({
    status: 429,
    code: 'too_many_requests',
    details: { retryAt: expect.any(String) },
  });
  expect((await hasty.sync()).lines).toHaveLength(1);
  await expect(save(colleague)).resolves.toBeDefined();

  await endRateMinute(company);
  await expect(save(hasty)).resolves.toBeDefined();
});

test('a person uploads 200 files an hour at most', async () => {
  const [company, hasty, colleague] = await twoColleagues();
  const upload = (api) => uploadAs(api, company.id, { name: 'scan.pdf', bytes: blankPdf() });

  await repeat(200, () => upload(hasty));
  await expect(upload(hasty)).rejects.toThrow(/row-level security/);
  await expect(upload(colleague)).resolves.toBeDefined();
});
