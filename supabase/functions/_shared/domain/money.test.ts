import fc from 'fast-check';

import { formatMoney, MAX_KOPECKS, parseMoney } from './money.ts';

const plain = (text) => text.replaceAll('\u00A0', ' ');

test('each language has its own notation', () => {
  expect(plain(formatMoney(123_450, 'en'))).toBe('1,234.50 UAH');
  expect(plain(formatMoney(123_450, 'uk'))).toBe('1 234,50 грн');
  expect(plain(formatMoney(-5, 'en'))).toBe('−0.05 UAH');
  expect(plain(formatMoney(20_000, 'en', { signed: true }))).toBe('+200.00 UAH');
  expect(plain(formatMoney(0, 'en', { signed: true }))).toBe('0.00 UAH');
});

test.each([
  ['250,50', { amount: 25_050 }],
  [' 250.5 грн. ', { amount: 25_050 }],
  ['₴1 234', { amount: 123_400 }],
  ['1.234,56', { amount: 123_456 }],
  ['1,234,567', { amount: 123_456_700 }],
  ['1,234', { error: 'ambiguous_amount' }],
  ['1.234', { error: 'ambiguous_amount' }],
  ['+1,234', { error: 'ambiguous_amount' }],
  ['1234,567', { error: 'invalid_amount' }],
  ['1,234,56', { error: 'invalid_amount' }],
  ['1e3', { error: 'invalid_amount' }],
  ['', { error: 'invalid_amount' }],
  ['9'.repeat(20), { error: 'invalid_amount' }],
])('%j reads as %j', (typed, result) => {
  expect(parseMoney(typed)).toEqual(result);
});

test('an amount as shown reads back to the kopeck', () => {
  const amounts = fc.integer({ min: -MAX_KOPECKS, max: MAX_KOPECKS });
  fc.assert(
    fc.property(amounts, fc.constantFrom('en', 'uk'), (amount, language) => {
      expect(parseMoney(formatMoney(amount, language))).toEqual({ amount });
    }),
  );
});
