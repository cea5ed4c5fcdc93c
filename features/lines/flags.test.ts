import { isOverLimit, isUnused } from './flags';

const NOW = Date.parse('2026-03-31T12:00:00Z');

test.each([
  ['active', '2026-03-01T12:00:00Z', true],
  ['active', '2026-03-01T12:00:01Z', false],
  ['active', null, false],
  ['suspended', '2025-01-01T00:00:00Z', false],
])('a line that is %s and was last used at %s: unused is %s', (status, at, unused) => {
  expect(isUnused({ status, lastUsedAt: at && Date.parse(at) }, NOW)).toBe(unused);
});

test.each([
  [49_999, 50_000, false],
  [50_000, 50_000, true],
  [50_000, null, false],
])('a spend of %s with a limit of %s: over it is %s', (monthSpend, monthlyLimit, over) => {
  expect(isOverLimit({ monthSpend, monthlyLimit })).toBe(over);
});
