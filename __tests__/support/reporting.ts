import escapeRegExp from 'lodash/escapeRegExp';

import { createCompany } from '@/dev/fixtures/company';
import { builtReport, downloadReport } from '@/dev/fixtures/reports';
import { feedLedger } from '@/dev/sample/load';

import { apiAs } from './api';
import { expectTables, READERS, unspaced } from './report-files';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

export const requestFor = (type, fields = {}) => ({
  type,
  period: MARCH,
  format: 'xlsx',
  language: 'en',
  options: { withDetail: true },
  ...fields,
});

/** A company, the ledger that `ledgerOf` writes for it, and ways to get its reports read back. */
export async function companyWithBooks(options = {}, ledgerOf = () => []) {
  const company = await createCompany(options);
  const ledger = ledgerOf(company);
  await feedLedger(ledger);
  const api = await apiAs(company.email);
  const open = async (report) =>
    Promise.all((await downloadReport(api, report)).map(READERS[report.format]));
  return {
    ...company,
    accounts: company.accounts.map((account, at) => ({ ...account, ...options.accounts?.[at] })),
    ledger,
    api,
    open,
    async file(type, fields = {}) {
      const parts = await open(await builtReport(api, requestFor(type, fields)));
      expect(parts).toHaveLength(1);
      return parts[0];
    },
  };
}

/** Every part states the whole report's figures, and together they hold exactly its rows. */
export function expectReport(format, parts, { figures, tables }) {
  expectTables(format, parts, tables);
  for (const part of parts) {
    if (format === 'xlsx') {
      expect(part.figures.slice(0, figures.length)).toEqual(figures.map((cell) => cell.stored));
    } else {
      const tiles = figures.map((cell) => escapeRegExp(unspaced(cell.printed)));
      expect(unspaced(part.pages[0])).toMatch(new RegExp(['', ...tiles, ''].join('[^\\d−]+')));
    }
  }
}

/** A workbook's column, by the names of its sheet and its header. */
export function columnOf({ tables }, sheetName, name) {
  const { header, rows } = tables.find((table) => table.name === sheetName);
  expect(header).toContain(name);
  return rows.map((row) => row[header.indexOf(name)]);
}
