import { digitPatternSchema } from './golden.ts';

test.each([
  [' 77-77 ', '7777'],
  ['+38 (050) **', '38050*'],
  ['5x5Х5_5#5?', '5?5?5?5?5?'],
  ['', ''],
  ['7%', undefined],
  ['gold', undefined],
  ['7'.repeat(21), undefined],
])('the pattern %j reads as %j', (text, expected) => {
  expect(digitPatternSchema.safeParse(text).data).toBe(expected);
});
