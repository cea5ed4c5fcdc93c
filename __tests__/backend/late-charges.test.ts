import { sql } from '@/dev/backend/database';
import { createCompany, refeedLine, unusedNumbers } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger } from '@/dev/sample/load';

import { apiAs } from '../support/api';

async function saveNotes(api, line, notes) {
  await api.write('saveNotes', { kind: 'notes', rows: [{ lineId: line.id, notes }] });
}

/** Feeds one charge with the given `postedAt`, and returns its stored row. */
async function feedCharge(line, postedAt) {
  await feedLedger([charge(line, 100, { postedAt })]);
  const [storedRow] = await sql('select * from transactions where line_id = $1', [line.id]);
  return storedRow;
}

test('a late charge keeps the label and cost centre that its line had at postedAt', async () => {
  const company = await createCompany({ lines: [{ label: 'Olena' }] });
  const [line] = company.lines;
  await saveNotes(await apiAs(company.email), line, { label: 'Taras', costCentre: 'Fleet' });

  const storedRow = await feedCharge(line, '2026-03-10T10:00:00Z');

  expect(storedRow).toMatchObject({ label: 'Olena', cost_centre: null });
});

test('a charge posted between renames takes the label in force at postedAt', async () => {
  const company = await createCompany({ lines: [{ label: 'First' }] });
  const [line] = company.lines;
  const api = await apiAs(company.email);
  await saveNotes(api, line, { label: 'Second' });
  const postedAt = new Date().toISOString();
  await saveNotes(api, line, { label: 'Third' });
  await saveNotes(api, line, { label: 'Fourth' });

  expect(await feedCharge(line, postedAt)).toMatchObject({ label: 'Second' });
});

test('a late charge keeps the number that its line had at postedAt', async () => {
  const [line] = (await createCompany()).lines;
  const [newNumber] = await unusedNumbers(1);
  await refeedLine(line, { msisdn: newNumber });

  expect(await feedCharge(line, '2026-03-10T10:00:00Z')).toMatchObject({ msisdn: line.msisdn });
});
