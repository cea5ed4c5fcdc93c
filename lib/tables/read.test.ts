import fc from 'fast-check';
import { writeXlsxStream } from 'hucre/xlsx';

import { csv, WINDOWS_1251, workbook } from '@/__tests__/support/tables';

import { headingKey, readTables } from '.';

const LIMITS = { megabytes: 1, unpackedMegabytes: 1, rows: 100 };
const SHAPE = { isHeading: (text) => ['code', 'price'].includes(headingKey(text)) };

const read = (bytes) => readTables(bytes, SHAPE, LIMITS);
const cellsOf = async (bytes) => (await read(bytes))[0].rows.map((row) => row.cells);
const refusalOf = (bytes) => read(bytes).catch((error) => error.code);

test('rows keep the numbers that a spreadsheet shows', async () => {
  const file = csv(
    'sep=;',
    'Prices, March',
    '',
    'Code;Price',
    '"a\nb";1,5',
    ';',
    'Code;Price',
    'c;2',
  );
  expect((await read(file))[0].rows).toEqual([
    { number: 5, cells: ['a\nb', '1,5'] },
    { number: 8, cells: ['c', '2'] },
  ]);
});

test('a quoted value may follow a space, and guarded digits lose their guard', async () => {
  expect(await cellsOf(csv('Code, Price', '="007", "1, ""2"""', "'008,=2+3"))).toEqual([
    ['007', '1, "2"'],
    ['008', '=2+3'],
  ]);
});

test("a workbook's cells read as what they mean", async () => {
  const rows = [
    ['Code', 'Price'],
    [380501234567, { formula: '0.1+0.2', result: 0.1 + 0.2 }],
    [new Date('2026-03-31T23:59:59Z'), new Date('2026-03-31')],
    [Number('89380990000000000010'), { error: '#N/A' }],
    ['Merged', true],
    [null, { richText: [{ text: 'Їда' }, { text: 'льня' }] }],
  ];
  const file = await workbook({ Old: rows.slice(0, 2), Data: rows }, (book) => {
    book.getWorksheet('Old').state = 'hidden';
    book.getWorksheet('Data').mergeCells('A5:A6');
  });
  expect(await cellsOf(file)).toEqual([
    ['380501234567', '0.3'],
    ['2026-03-31 23:59:59', '2026-03-31'],
    ['8.938099e+19', '#N/A'],
    ['Merged', 'true'],
    ['Merged', 'Їдальня'],
  ]);
});

test('a streamed ZIP64 workbook is read', async () => {
  const stream = writeXlsxStream(
    [
      ['Code', 'Price'],
      ['a', 1],
    ],
    { name: 'Data', zip64: true },
  );
  const file = new Uint8Array(await new Response(stream).arrayBuffer());
  expect(await cellsOf(file)).toEqual([['a', '1']]);
});

test('the row limit counts data rows, in both formats', async () => {
  const rows = (count) => [['Title'], ['Code', 'Price'], ...Array(count).fill(['a', 1])];
  expect(await cellsOf(csv(...rows(100)))).toHaveLength(100);
  expect(await refusalOf(csv(...rows(101)))).toBe('table_too_long');
  expect(await refusalOf(await workbook({ Data: rows(101) }))).toBe('table_too_long');
});

test('a workbook with a cell far outside its table is not called damaged', async () => {
  const file = await workbook({ Data: [['Code', 'Price']] }, (book) => {
    book.getWorksheet('Data').getCell('XFD2000').value = 'x';
  });
  expect(await refusalOf(file)).toBe('table_stray_cell');
});

test('a header repeated in another letter case is the same header', async () => {
  const [table] = await read(csv('Code;Price', 'a;1', 'CODE;price;', 'b;2'));
  expect(table.rows).toEqual([
    { number: 2, cells: ['a', '1'] },
    { number: 4, cells: ['b', '2'] },
  ]);
});

test('a small workbook that unpacks to far more is refused', async () => {
  const rows = Array.from({ length: 50 }, (_, index) => [index + 'x'.repeat(30_000)]);
  const file = await workbook({ Data: rows });
  expect(file.length).toBeLessThan(20_000);
  expect(await refusalOf(file)).toBe('table_unpacks_too_large');
});

test.each([
  ['too many bytes', Buffer.alloc(1024 * 1024 + 1, 'a'), 'table_too_large'],
  ['Windows-1251', WINDOWS_1251, 'table_not_utf8'],
  ['UTF-16', Buffer.from('Code,Price\na,1', 'utf16le'), 'table_not_utf8'],
  ['nothing', Buffer.alloc(0), 'table_empty'],
  ['a header alone', csv('Code,Price', ','), 'table_empty'],
  ['a quote left open', csv('Code,Price', '"a,1', 'b,2'), 'table_open_quote'],
])('a file with %s is refused', async (_, file, code) => {
  expect(await refusalOf(file)).toBe(code);
});

test('a workbook cut short anywhere is refused as damaged', async () => {
  const file = await workbook({
    Data: [
      ['Code', 'Price'],
      ['a', 1],
    ],
  });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: file.length - 1 }), async (length) => {
      expect(await refusalOf(file.subarray(0, length))).toBe('table_damaged');
    }),
  );
});
