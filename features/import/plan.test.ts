import fc from 'fast-check';
import { unparse } from 'papaparse';

import { csv, WINDOWS_1251, workbook } from '@/__tests__/support/tables';
import { formatAmount, formatMoney } from '@domain/money';

import { withColumn } from './columns';
import { needsChoice, openDraft } from './draft';
import { planImport } from './plan';

const LINES = [7, 8, 9].map((digit) => ({
  id: `line-${digit}`,
  msisdn: `+38050123456${digit}`,
  label: null,
  costCentre: digit === 9 ? 'Sales' : null,
  monthlyLimit: null,
}));

function summarise({ table, mapping }) {
  const { changes, badRows, unchanged } = planImport(table, mapping, LINES);
  return {
    changes: changes.map(({ line, notes }) => ({ msisdn: line.msisdn, ...notes })),
    errors: badRows.map(({ row, causes }) => [row, ...causes.map((cause) => cause.code)]),
    unchanged,
  };
}

const preview = async (bytes) => summarise(await openDraft('file', bytes));
const clean = (...changes) => ({ changes, errors: [], unchanged: 0 });
const CANTEEN = { msisdn: '+380501234567', label: 'Їдальня', monthlyLimit: 25_050 };

test('a CSV from a Ukrainian Excel, with a title, BOM, CRLF and empty rows', async () => {
  const text =
    '\uFEFFНомери, січень;;\r\n\r\nНомер;Підпис;Ліміт\r\n;;\r\n0501234567;Їдальня;250,50\r\n\r\n';
  expect(await preview(Buffer.from(text))).toEqual(clean(CANTEEN));
});

test('rows under a shorter header above the main one are errors', async () => {
  const file = csv(
    'Number;Label',
    '0501234568;Gate',
    'Number;Label;Limit',
    '0501234567;Їдальня;250,50',
  );
  expect(await preview(file)).toEqual({ ...clean(CANTEEN), errors: [[2, 'import_other_header']] });
});

test('rows under a second header with swapped columns are errors', async () => {
  const file = csv(
    'Number;Label;Limit',
    '0501234567;Їдальня;250,50',
    'Number;Limit;Label',
    '0501234568;100;200',
  );
  expect(await preview(file)).toEqual({ ...clean(CANTEEN), errors: [[4, 'import_other_header']] });
});

test('rows under a header in two languages are imported', async () => {
  const file = csv('Number;Label;Limit', 'Номер;Підпис;Ліміт', '0501234567;Їдальня;250,50');
  expect((await preview(file)).changes).toEqual([CANTEEN]);
});

test('a mistyped number in the first row of a file with no header is an error', async () => {
  const file = csv('050 123 45 6;Іван', '0501234567;Олена');
  expect((await preview(file)).errors).toEqual([[1, 'invalid_phone']]);
});

test('number cells of a workbook, on the sheet after a summary', async () => {
  const file = await workbook({
    Summary: [['Company register'], ['Account', 'Number'], ['2950 0417', 3]],
    Numbers: [
      ['Number', 'Label', 'Tariff', 'Limit, UAH'],
      [501234567, 'Їдальня', 'Pro', 250.5],
    ],
  });
  expect(await preview(file)).toEqual(clean(CANTEEN));
  expect(needsChoice(await openDraft('file', file))).toBe(false);
});

test.each([
  ['3,80501E+11;Їдальня;', 'import_digits_cut'],
  ['0501234567;;1,234', 'ambiguous_amount'],
  ['0501234567;;many', 'invalid_amount'],
  ['0501234567;;0', 'limit_not_positive'],
  [`0501234567;${'я'.repeat(61)};`, 'label_too_long'],
  ['0501234567;#N/A;', 'import_formula_failed'],
  ['0501234567;Їдальня;250;50', 'import_extra_cells'],
  ['0671234567;Їдальня;', 'import_unknown_number'],
  ['050 123 45 6;Їдальня;', 'invalid_phone'],
  [';Їдальня;', 'import_no_number'],
])('the row %s is left out as %s, and the next one is taken', async (row, code) => {
  expect(await preview(csv('Number;Label;Limit', row, '0501234568;=2+3;'))).toEqual({
    changes: [{ msisdn: '+380501234568', label: '=2+3' }],
    errors: [[2, code]],
    unchanged: 0,
  });
});

test('one number twice is an error on both rows, unless they agree', async () => {
  const file = csv(
    'Number,Label',
    '0501234567,A',
    '0501234568,B',
    '501234567,C',
    '+380501234568,B',
  );
  const { table, mapping } = await openDraft('file', file);
  expect(planImport(table, mapping, LINES)).toMatchObject({
    changes: [{ row: 3, notes: { label: 'B' } }],
    badRows: [
      { row: 2, causes: [{ code: 'import_repeated_number', otherRow: 4 }] },
      { row: 4, causes: [{ code: 'import_repeated_number', otherRow: 2 }] },
    ],
    unchanged: 1,
  });
});

test('a total under the table is passed over, but a number labelled so is not', async () => {
  const rows = ['Підпис;Номер;Ліміт', 'Їдальня;0501234567;250,50'];
  expect(await preview(csv(...rows, 'Разом:;;250,50'))).toEqual(clean(CANTEEN));
  expect(await preview(csv(...rows, 'Разом;0501234568;'))).toEqual(
    clean(CANTEEN, { msisdn: '+380501234568', label: 'Разом' }),
  );
});

test('a blank cell or an equal value changes nothing', async () => {
  const header = 'Number,Label,Cost centre';
  expect(await preview(csv(header, '0501234569,Desk, '))).toEqual(
    clean({ msisdn: '+380501234569', label: 'Desk' }),
  );
  expect(await preview(csv(header, '0501234569,,Sales'))).toEqual({ ...clean(), unchanged: 1 });
});

test('Windows-1251, 50,001 rows and 10 MB are refused', async () => {
  await expect(preview(WINDOWS_1251)).rejects.toMatchObject({ code: 'table_not_utf8' });
  await expect(preview(csv('Number,Label', '0501234567,A\n'.repeat(50_001)))).rejects.toMatchObject(
    {
      details: { rows: 50_000 },
    },
  );
  await expect(preview(Buffer.alloc(10 * 2 ** 20 + 1))).rejects.toMatchObject({
    details: { megabytes: 10 },
  });
});

test('a "Number" column that counts rows gives way to the one with phones', async () => {
  const file = csv('Номер;ПІБ;Робочий;Ліміт (грн)', '1;Їдальня;050 123 45 67;250,5');
  expect(await preview(file)).toEqual(clean(CANTEEN));
});

test.each([
  ['unknown headings', csv('Staff list', 'GSM;Who;Budget', '0501234567;Їдальня;250,50')],
  ['no header', csv('0501234567;Їдальня;250,50')],
])('a file with %s is mapped by hand', async (_, file) => {
  const draft = await openDraft('file', file);
  expect(needsChoice(draft)).toBe(true);
  const mapping = [
    ['costCentre', 1],
    ['label', 1],
    ['monthlyLimit', 2],
  ].reduce((sofar, [field, index]) => withColumn(sofar, field, index), draft.mapping);
  expect(summarise({ ...draft, mapping })).toEqual(clean(CANTEEN));
});

const HEADINGS = [
  ['Number', 'Label', 'Limit'],
  ['НОМЕР ТЕЛЕФОНУ', 'підпис', 'Ліміт, грн'],
  [' phone_number ', 'Full\u00A0 name', 'MonthlyLimit'],
];
const PHONES = [
  (msisdn) => msisdn,
  (msisdn) => msisdn.slice(1),
  (msisdn) => msisdn.slice(4),
  (msisdn) => msisdn.replace(/^\+38(...)(...)(..)/, '+38 ($1) $2-$3-'),
];
const AMOUNTS = [
  (kopecks) => kopecks / 100,
  (kopecks) => formatAmount(kopecks, 'en'),
  (kopecks) => formatMoney(kopecks, 'uk'),
];

const notes = fc.record({
  label: fc
    .string({ unit: fc.constantFrom(...'Ґїaʼ1 ,;|"=📦'), maxLength: 58 })
    .map((text) => `(${text})`),
  monthlyLimit: fc.integer({ min: 1, max: 99_999_999 }),
});

const dressing = fc.record({
  headings: fc.constantFrom(...HEADINGS),
  phone: fc.constantFrom(...PHONES),
  amount: fc.constantFrom(...AMOUNTS),
  order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  titles: fc.subarray([['Номери, ліміти; січень'], [], ['Made on', '07.01.2027'], ['Limit']]),
  gap: fc.constantFrom([], [[]], [['', ' ', '']]),
  delimiter: fc.constantFrom(',', ';', '\t', '|', 'xlsx'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  bom: fc.constantFrom('', '\uFEFF'),
});

test("however a table is dressed, it gives the clean file's result", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(notes, { minLength: 1, maxLength: 3 }), dressing, async (all, as) => {
      const wanted = all.map((each, index) => ({ msisdn: LINES[index].msisdn, ...each }));
      const cells = wanted.map((it) => [as.phone(it.msisdn), it.label, as.amount(it.monthlyLimit)]);
      const rows = [
        ...as.titles,
        ...[as.headings, ...cells].flatMap((row) => [as.order.map((at) => row[at]), ...as.gap]),
      ];
      const file =
        as.delimiter === 'xlsx'
          ? await workbook({ Sheet1: rows })
          : Buffer.from(as.bom + rows.map((row) => unparse([row], as)).join(as.newline));
      expect(await preview(file)).toEqual(clean(...wanted));
    }),
    { numRuns: 200 },
  );
});
