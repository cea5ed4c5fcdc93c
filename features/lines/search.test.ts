import fc from 'fast-check';

import { listedNumbers, searchLines, unknownNumbers } from './search';

const LINES = [
  { msisdn: '+380501234567', label: 'Olena Kovalenko' },
  { msisdn: '+380671400089', label: 'Курʼєр 7' },
  { msisdn: '+380939990000', label: 'Курʼєр 14' },
  { msisdn: '+380738880000', label: 'Водій' },
  { msisdn: '+380637770000', label: null },
];
const found = (text) => searchLines(LINES, text).map((line) => LINES.indexOf(line));

const SPELLINGS = [
  '0$1 $2 $3 $4',
  '+38 (0$1) $2-$3-$4',
  '380$1$2$3$4',
  '$1$2$3$4',
  '+380 $1 $2 $3 $4',
  '(0$1) $2–$3–$4',
  '\u202A+380\u00A0$1\u00A0$2\u00A0$3$4\u202C',
];
const spell = (msisdn, pattern) => msisdn.replace(/^\+380(..)(...)(..)(..)$/, pattern);
const msisdns = fc.integer({ min: 390_000_000, max: 999_999_999 }).map((digits) => `+380${digits}`);
const spellings = fc.constantFrom(...SPELLINGS);

test.each([
  ["кур'єр", [1, 2]],
  ['КУР’ЄР', [1, 2]],
  ['курєр  14', [2]],
  ['водiй', [3]],
  ['Водій'.normalize('NFD'), [3]],
  ['kova ole', [0]],
  ['olena 4567', [0]],
  ['14', [1, 2]],
  ['45-67', [0]],
  ['00380 50', [0]],
  ['0089', [1]],
  ['0501234567,', [0]],
  ['  ', [0, 1, 2, 3, 4]],
  ['.*', []],
  ['null', []],
  ['0501234568', []],
])('a search for "%s"', (text, indexes) => {
  expect(found(text)).toEqual(indexes);
});

test('a number is found at every key press, however it is spelt', () => {
  fc.assert(
    fc.property(msisdns, spellings, (msisdn, pattern) => {
      const typed = spell(msisdn, pattern);
      for (let length = 1; length <= typed.length; length += 1) {
        expect(searchLines([{ msisdn, label: null }], typed.slice(0, length))).toHaveLength(1);
      }
    }),
  );
});

test('each number of a pasted list is either found or listed as unknown', () => {
  const entries = fc.uniqueArray(
    fc.record({
      msisdn: msisdns,
      pattern: fc.oneof(spellings, fc.constant('00380$1$2$3$4')),
      ours: fc.boolean(),
      label: fc.constant(null),
    }),
    { minLength: 2, selector: ({ msisdn }) => msisdn },
  );
  const separators = fc.constantFrom(' ', '\n', '\r\n', ',', '; ', '\tName\n');
  fc.assert(
    fc.property(entries, separators, (list, separator) => {
      const text = list.map(({ msisdn, pattern }) => spell(msisdn, pattern)).join(separator);
      const ours = list.filter((entry) => entry.ours);
      expect(searchLines([...ours, { msisdn: '+380311111111', label: null }], text)).toEqual(ours);
      expect(unknownNumbers(ours, listedNumbers(text))).toHaveLength(list.length - ours.length);
    }),
  );
});

test('a mistyped number in a list is named, and does not swallow its neighbours', () => {
  const text = 'Номер 050 723 45 6 050 123 45 67 112 067 140 00 89 +380501234567 3,80501E+11';
  expect(found(text)).toEqual([0, 1]);
  expect(unknownNumbers(LINES, listedNumbers(text))).toEqual([
    '050 723 45 6',
    '112',
    '3,80501E+11',
  ]);
});
