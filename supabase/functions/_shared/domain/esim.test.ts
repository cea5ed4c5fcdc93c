import fc from 'fast-check';

import { eidSchema, formatEid, hasValidCheckDigits } from './esim.ts';

// From the tests of osmocom/pysim.
const EID = '89049032123451234512345678901235';

const read = (text) => {
  const { data, error } = eidSchema.safeParse(text);
  return data ?? error.issues.map((issue) => issue.message).join();
};

test.each([
  [EID, EID],
  ['8904 9032 1234 5123 4512 3456 7890 1235', EID],
  ['EID: 89049032-12345123-45123456-78901235\n', EID],
  [`\u202A${EID}\u202C`, EID],
  [EID.slice(0, 31), 'eid_length'],
  [`${EID}0`, 'eid_length'],
  ['', 'eid_length'],
  [EID.replace('0', 'O'), 'eid_not_digits'],
])('%j reads as %s', (text, expected) => expect(read(text)).toBe(expected));

test('any one mistyped digit is taken, and caught by the check digits', () => {
  fc.assert(
    fc.property(fc.nat(31), fc.nat(9), (at, digit) => {
      const typed = EID.slice(0, at) + digit + EID.slice(at + 1);
      expect(read(formatEid(typed))).toBe(typed);
      expect(hasValidCheckDigits(typed)).toBe(typed === EID);
    }),
  );
});
