import fc from 'fast-check';

import { labelSchema } from './notes.ts';
import { foldText } from './text.ts';

test('a label is counted in code points after trimming, and an empty one is none', () => {
  expect(labelSchema.parse(` ${'📦'.repeat(60)}\n`)).toBe('📦'.repeat(60));
  expect(labelSchema.safeParse('я'.repeat(61)).error.issues[0].message).toBe('label_too_long');
  expect(labelSchema.parse(' \t')).toBeNull();
});

test('saving a label again changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (typed) => {
      const saved = labelSchema.parse(typed);
      expect(labelSchema.parse(saved)).toBe(saved);
    }),
  );
});

test('names compare alike whatever the apostrophe, case or spacing', () => {
  for (const typed of ["кур'єр 7", 'КУР’ЄР  7', ' Кур`єр\u00A07 ']) {
    expect(foldText(typed)).toBe(foldText('Курʼєр 7'));
  }
});
