import fc from 'fast-check';

import { sortLines } from './sort';

const NAMES = { tariff: (id) => ({ a: 'Zoom', z: 'Basic' })[id], account: (id) => id };
const numbered = (lines) =>
  lines.map((line, n) => ({ msisdn: `+${380_501_000_000 + n}`, ...line }));
const byLabel = (labels, descending = false) =>
  sortLines(numbered(labels.map((label) => ({ label }))), { key: 'label', descending }, NAMES).map(
    (line) => line.label,
  );

test('Ukrainian labels come in the order that Intl.Collator gives', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя'),
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(fc.array(word, { minLength: 30 }), (labels) => {
      expect(byLabel(labels)).toEqual(labels.toSorted(new Intl.Collator('uk').compare));
    }),
  );
});

test('digits count as numbers, case is ignored, and lines with no label come last', () => {
  const labels = [null, 'Driver 10', 'driver 2', 'Émile', 'Gate'];
  expect(byLabel(labels)).toEqual(['driver 2', 'Driver 10', 'Émile', 'Gate', null]);
  expect(byLabel(labels, true)).toEqual(['Gate', 'Émile', 'Driver 10', 'driver 2', null]);
});

test('tariffs sort by name, and equal lines keep their order', () => {
  const [first, second, third] = numbered([
    { tariffId: 'a' },
    { tariffId: 'z' },
    { tariffId: 'a' },
  ]);
  expect(sortLines([first, second, third], { key: 'tariff', descending: true }, NAMES)).toEqual([
    first,
    third,
    second,
  ]);
});
