import type { ReactNode } from 'react';

import { useAccounts } from '@/features/accounts';
import { useLines } from '@/features/lines';
import { useLanguage } from '@/lib/i18n';
import type { Coverage, ReportRequest } from '@domain/report';
import { nameCoverage, namePeriod, REPORT_NAMES } from '@domain/report-wording';

import { TypeHeading } from '../components/TypeHeading';
import { useStrings } from '../locales';
import { joinFacts } from '../naming';
import type { ReportForm } from './use-report-form';

function useCoverage({ accountIds, lineIds }: ReportRequest): Coverage {
  const accounts = useAccounts().data ?? [];
  const book = useLines().data;
  return {
    accountNumbers: accounts.flatMap((it) => (accountIds.includes(it.id) ? it.accountNumber : [])),
    lineCount: lineIds.length,
    msisdn: (lineIds[0] && book?.byId.get(lineIds[0])?.msisdn) ?? null,
  };
}

/** What the form asks for so far. */
export function RequestHeading({
  request,
  periodMistyped,
  badge,
}: ReportForm & { badge?: ReactNode }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { type, period, format } = request;
  const about = joinFacts(
    !periodMistyped && namePeriod(period, language),
    nameCoverage(useCoverage(request), language),
    format.toUpperCase(),
  );
  return (
    <TypeHeading
      type={type}
      title={REPORT_NAMES[type][language]}
      captions={[t(`typeHints.${type}`), about]}
      badge={badge}
    />
  );
}
