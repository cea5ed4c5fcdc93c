import fc from 'fast-check';

import { formatPhone } from '@domain/phone';

import { memorableParts } from './memorable';

const bracketed = (msisdn) =>
  memorableParts(msisdn)
    .map(({ text, memorable }) => (memorable ? `[${text}]` : text))
    .join('');

test.each([
  '+380 50 [777 70 70]',
  '+380 50 284 1[5 55]',
  '+380 50 [123 45 67]',
  '+380 50 29[9 87 6]1',
  '+380 50 482 [11 99]',
  '+380 50 [391 39 1]6',
  '+380 50 [258 18 52]',
  '+380 50 [444 ]9[0 00]',
  '+380 50 002 84 17',
])('picks out %s', (expected) => {
  expect(bracketed(expected.replace(/[^+\d]/g, ''))).toBe(expected);
});

test('the parts of any number spell it as it is always shown', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+(380\d{9}|[1-9]\d{6,14})$/), (msisdn) => {
      expect(bracketed(msisdn).replace(/[[\]]/g, '')).toBe(formatPhone(msisdn));
    }),
  );
});
