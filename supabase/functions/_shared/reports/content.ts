import { callDatabase } from '../database.ts';
import type { Content, Definition } from './definition.ts';
import type { Scope } from './scope.ts';
import { balances } from './types/balances.ts';
import { changeLog } from './types/change-log.ts';
import { costAllocation } from './types/cost-allocation.ts';
import { itemisedBill } from './types/itemised-bill.ts';
import { payments } from './types/payments.ts';
import { register } from './types/register.ts';
import { unusedNumbers } from './types/unused-numbers.ts';
import type { ReportType } from '../domain/report.ts';

const DEFINITIONS: Record<ReportType, Definition> = {
  balances,
  register,
  itemisedBill,
  payments,
  costAllocation,
  unusedNumbers,
  changeLog,
};

export async function contentOf(scope: Scope): Promise<Content> {
  return await DEFINITIONS[scope.type]({
    ...scope,
    query: (name) => (cursor, limit) =>
      callDatabase('query_report', {
        p_query: name,
        p_filter: scope.filter,
        p_cursor: cursor,
        p_limit: limit,
      }),
  });
}
