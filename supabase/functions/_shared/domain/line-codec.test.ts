import fc from 'fast-check';

import { packedLinesSchema, packLines, unpackLines } from './line-codec.ts';

const text = fc.string({ unit: 'grapheme' });
const count = fc.option(fc.nat());
const moment = fc.nat().map((seconds) => seconds * 1000);
// One offer can have been taken on different terms.
const terms = fc.constantFrom(10, 15).map((discountPercent) => ({
  id: 'loyal',
  kind: 'discount',
  title: { en: 'Loyalty', uk: 'Лояльність' },
  discountPercent,
}));
const lines = fc.array(
  fc.record({
    id: fc.uuid(),
    msisdn: text,
    label: fc.option(text),
    costCentre: fc.option(text),
    monthlyLimit: count,
    accountId: fc.constantFrom('a', 'b', 'c'),
    tariffId: fc.constantFrom('start', 'pro', 'a'),
    status: fc.constantFrom('active', 'suspended'),
    blockedReason: fc.option(text),
    simType: fc.constantFrom('physical', 'esim'),
    iccid: fc.stringMatching(/^\d{20}$/),
    simLost: fc.boolean(),
    monthSpend: fc.maxSafeInteger(),
    lastUsedAt: fc.option(moment),
    remainingMinutes: count,
    remainingDataMb: count,
    remainingSms: count,
    serviceIds: fc.subarray(['roaming', 'voicemail']),
    forwarding: fc.constantFrom({}, { noAnswer: { target: '+380442000100', delaySec: 20 } }),
    pending: fc.subarray(['tariff', 'block']),
    offers: fc.array(fc.record({ terms, since: moment, endsAt: fc.option(moment) })),
  }),
);

test('lines come back from storage as they went in', () => {
  fc.assert(
    fc.property(lines, (stored) => {
      const read = packedLinesSchema.parse(JSON.parse(JSON.stringify(packLines(stored))));
      expect(unpackLines(read)).toEqual(stored);
    }),
  );
});

test('a row of another release, or one that points outside its dictionary, is refused', () => {
  const packed = packLines(fc.sample(lines, 10).flat());
  expect(packedLinesSchema.safeParse({ ...packed, rows: [packed.rows[0].slice(1)] }).success).toBe(
    false,
  );
  expect(() => unpackLines({ ...packed, tariffs: [] })).toThrow(RangeError);
});
