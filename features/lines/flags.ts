import type { Line } from '@domain/line';

const UNUSED_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

/** Active and not used for 30 days. A line that the operator sends no use for is not unused. */
export function isUnused(line: Pick<Line, 'status' | 'lastUsedAt'>, now: number): boolean {
  return (
    line.status === 'active' && line.lastUsedAt !== null && now - line.lastUsedAt >= UNUSED_AFTER_MS
  );
}

/** True from 100% of the limit, the same point at which the crossing is recorded. */
export function isOverLimit(line: Pick<Line, 'monthlyLimit' | 'monthSpend'>): boolean {
  return line.monthlyLimit !== null && line.monthSpend >= line.monthlyLimit;
}
