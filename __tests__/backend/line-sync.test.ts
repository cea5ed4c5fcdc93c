import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger, recentMonths } from '@/dev/sample/load';
import { lineBook, syncLines } from '@/features/lines/sync';

import { apiAs } from '../support/api';

/** A device that syncs three lines a page, with `beforePage` run ahead of each. */
async function deviceOf(company) {
  const api = await apiAs(company.email);
  const shown = [];
  const sync = (previous, beforePage = async () => {}) =>
    syncLines(
      async (cursor) => {
        await beforePage(cursor);
        return api.rpc('sync_lines', { p_cursor: cursor, p_limit: 3 });
      },
      { previous, publish: (part) => shown.push(part) },
    );
  return { api, sync, shown };
}

test('whatever changes between pages, the copy ends up equal to a fresh one', async () => {
  const company = await createCompany({ lines: 14 });
  const { api, sync } = await deviceOf(company);
  const open = [...company.lines];
  const writes = {
    refeed: (line, n) => refeedLine(line, { remainingSms: n }),
    charge: (line, n) =>
      feedLedger(
        open
          .slice(0, 5)
          .concat(line)
          .map((it) => charge(it, n + 1)),
      ),
    request: (line, n) => api.change([line], { type: 'block', services: { roaming: n % 3 > 0 } }),
    suspend: (line) => api.change([line], { type: 'suspend' }),
    confirm: () => settlePending(company),
    fail: () => settlePending(company, 'No answer'),
    close: (line) =>
      open.length > 7 && refeedLine(open.splice(open.indexOf(line), 1)[0], { status: 'closed' }),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(writes)), fc.nat(1000)), {
    minLength: 4,
  });

  let book;
  await fc.assert(
    fc.asyncProperty(steps, async (planned) => {
      const left = [...planned];
      async function writeNext() {
        const [name, n] = left.shift() ?? [];
        await writes[name]?.(open[n % open.length], n);
      }
      while (left.length > 0) book = await sync(book, writeNext);
      expect(book.all.map(({ id }) => id)).toEqual(open.map(({ id }) => id));
      expect(book.all).toEqual(sortBy((await api.sync()).lines, 'msisdn'));
    }),
    { numRuns: 8, endOnFailure: true },
  );
});

test('a first sync shows lines as they come, and goes on from where it was cut off', async () => {
  const { sync, shown } = await deviceOf(await createCompany({ lines: 6 }));
  const cutOff = async (cursor) => cursor && Promise.reject(new Error('Cut off'));
  await expect(sync(undefined, cutOff)).rejects.toThrow('Cut off');

  const book = await sync(shown[0]);
  expect([...shown, book].map(({ all, complete }) => `${all.length} ${complete}`)).toEqual([
    '3 false',
    '6 false',
    '6 true',
  ]);
  expect(await sync(book)).toBe(book);
});

test.each([
  ['from last month', { month: recentMonths(2)[0] }],
  ['ahead of a restored database', { revision: 1_000_000 }],
])('a copy %s is replaced whole, and no part of the new one shows early', async (_, cursor) => {
  const { sync, shown } = await deviceOf(await createCompany({ lines: 4 }));
  const fresh = await sync();
  const oldLines = [...fresh.all, { ...fresh.all[0], id: 'gone' }].map((line) => ({
    ...line,
    monthSpend: 500,
  }));
  shown.length = 0;

  expect(await sync(lineBook(oldLines, { ...fresh.cursor, ...cursor }))).toEqual(fresh);
  expect(shown).toEqual([]);
});
