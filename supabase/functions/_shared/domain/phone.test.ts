import fc from 'fast-check';

import { formatPhone, parsePhone } from './phone.ts';

test.each([
  '050 123 45 67',
  '+38 (050) 123-45-67',
  '380501234567',
  '501234567',
  '00380501234567',
  '\u202A+380\u00A050\u00A0123\u201145\u201167\u202C',
  '\t050.123.45.67\n',
])('%j is +380501234567', (typed) => {
  expect(parsePhone(typed)).toBe('+380501234567');
});

test.each(['050 123 45 6', '112', '+380501234567 ext. 12', '', 'call 0501234567', '3,80501E+11'])(
  '%j is not a number',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);

test('landlines and foreign numbers are numbers', () => {
  expect(parsePhone('(044) 200-01-00')).toBe('+380442000100');
  expect(parsePhone('+48 512 345 678')).toBe('+48512345678');
  expect(formatPhone('+48512345678')).toBe('+48 512 345 678');
});

test('a number as shown reads back as itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+380(50|63|67|99)\d{7}$/), (msisdn) => {
      expect(formatPhone(msisdn)).toMatch(/^\+380 \d\d \d{3} \d\d \d\d$/);
      expect(parsePhone(formatPhone(msisdn))).toBe(msisdn);
    }),
  );
});
