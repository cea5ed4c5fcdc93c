import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/status';
import { Card, Divided, EmptyState, Fact, Notice } from '@/components/ui';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { LANGUAGE_NAMES } from '@domain/language';
import type { Report } from '@domain/report';
import { COST_CENTRE_BASIS_NAMES, REPORT_WORDS, spellPeriod } from '@domain/report-wording';

import { useStrings } from '../locales';
import { useReport } from '../store';
import { Outcome } from './Outcome';
import { ReportActions } from './ReportActions';
import { ReportHeading } from './ReportHeading';

function Facts({ report }: { report: Report }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { pick, moment } = useFormat();
  const { options, scheduleName } = report;
  const accounts = report.coverage.accountNumbers.map(formatAccountNumber).join(', ');
  return (
    <Divided>
      <Fact name={pick(REPORT_WORDS.period)} value={spellPeriod(report.period)} />
      {accounts !== '' && <Fact name={pick(REPORT_WORDS.accounts)} value={accounts} />}
      {report.type === 'costAllocation' && (
        <Fact
          name={pick(REPORT_WORDS.costCentres)}
          value={pick(COST_CENTRE_BASIS_NAMES[options.costCentres])}
        />
      )}
      {options.withDetail && <Fact name={t('facts.detail')} value={t('facts.everyCharge')} />}
      <Fact name={common('language')} value={LANGUAGE_NAMES[report.language]} />
      {scheduleName !== null && <Fact name={t('facts.schedule')} value={scheduleName} />}
      <Fact name={pick(REPORT_WORDS.author)} value={report.author} />
      <Fact name={pick(REPORT_WORDS.cutOff)} value={moment(report.createdAt)} />
    </Divided>
  );
}

export function ReportDetail({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const loading = useReport(id);
  if (loading.error?.code === 'not_found') {
    return <EmptyState icon={SearchX} title={t('missing.title')} hint={t('missing.hint')} />;
  }
  return (
    <Card>
      <Loaded from={loading}>
        {(report) => (
          <>
            <ReportHeading report={report} />
            <Outcome report={report} />
            {report.provisional && report.state !== 'failed' && (
              <Notice tone="warning" text={format.pick(REPORT_WORDS.provisionalNote)} />
            )}
            <Facts report={report} />
            <ReportActions report={report} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
