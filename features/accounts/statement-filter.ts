import { router, useLocalSearchParams } from 'expo-router';

import { useToday } from '@/lib/data';
import type { Day } from '@domain/kyiv-time';
import { type TransactionType, transactionTypeSchema } from '@domain/ledger';
import {
  getMonthPeriod,
  type Period,
  periodSchema,
  presetPeriod,
  shiftMonths,
} from '@domain/period';

interface StatementFilter {
  period: Period;
  type: TransactionType | null;
  earliest: Day;
  setPeriod: (period: Period) => void;
  setType: (type: TransactionType | null) => void;
  showMonth: (month: Day) => void;
}

/** The period and type in the address. What is missing or out of range there means this month. */
export function useStatementFilter(): StatementFilter {
  const params = useLocalSearchParams();
  const today = useToday();
  const earliest = shiftMonths(today, -12);
  const thisMonth = presetPeriod('thisMonth', today);
  const asked = periodSchema.safeParse(params).data;
  const setPeriod = ({ from, to }: Period): void => router.setParams({ from, to });

  return {
    period: asked && asked.from >= earliest ? asked : thisMonth,
    type: transactionTypeSchema.safeParse(params.type).data ?? null,
    earliest,
    setPeriod,
    setType: (type) => router.setParams({ type: type ?? undefined }),
    showMonth: (month) => setPeriod(getMonthPeriod(month, today)),
  };
}
