import fc from 'fast-check';

import { costCentreId, EVERY_LINE, parseView, SORT_KEYS, viewParams } from './view';

const names = fc.option(
  fc.string({ unit: fc.constantFrom('none', ',', '~', '2c', '%'), minLength: 1, maxLength: 3 }),
);

test('a view comes back from its address, with each cost centre distinct', () => {
  const sorts = fc.record({ key: fc.constantFrom(...SORT_KEYS), descending: fc.boolean() });
  fc.assert(
    fc.property(fc.string(), fc.uniqueArray(names), sorts, (q, centres, sort) => {
      const view = { ...EVERY_LINE, q, costCentre: centres.map(costCentreId), sort };
      expect(parseView(viewParams(view))).toEqual(view);
      expect(new Set(view.costCentre).size).toBe(centres.length);
    }),
  );
});

test('what makes no sense in an address is left out', () => {
  expect(parseView({ q: ['a', 'b'], status: ',', sort: '-colour' })).toEqual({
    ...EVERY_LINE,
    sort: { key: 'number', descending: false },
  });
});
