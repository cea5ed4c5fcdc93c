import { type ReactNode, useState } from 'react';

import { Text } from '@/components/ui';
import { CompanyChip } from '@/features/companies';
import { useWrite } from '@/lib/data';
import type { Report } from '@domain/report';

import { startBuild } from '../api';
import { Failure } from '../components/Failure';
import { Progress } from '../components/Progress';
import { ReportCard } from '../components/ReportCard';
import { ReportHeading } from '../components/ReportHeading';
import { ReportList } from '../components/ReportList';
import { RowTask } from '../components/RowTask';
import { NO_FILTER } from '../filter';
import { useStrings } from '../locales';
import { isCancelled, joinFacts } from '../naming';
import { useManagedReports } from '../store';

function Handling({ report }: { report: Report }): ReactNode {
  const t = useStrings();
  const build = useWrite(startBuild);
  if (report.state === 'failed') return <Failure report={report} final={isCancelled(report)} />;
  if (report.state === 'ready') {
    return (
      <Text variant="caption" color="muted">
        {t('queue.delivered')}
      </Text>
    );
  }
  return (
    <RowTask task={build} label={t('queue.build')} onPress={() => build.run(report.id)}>
      <Progress report={report} />
    </RowTask>
  );
}

/** How the reports of a manager's companies are doing, in the back office's queue. */
export function ReportsTab(): ReactNode {
  const t = useStrings();
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <ReportList
      list={useManagedReports(filter)}
      filter={filter}
      onFilter={setFilter}
      moreFilters={
        <CompanyChip
          values={filter.companyIds}
          onChange={(companyIds) => setFilter({ ...filter, companyIds })}
        />
      }
      emptyHint={t('queue.emptyHint')}
    >
      {(report) => (
        <ReportCard
          key={report.id}
          heading={
            <ReportHeading report={report} origin={joinFacts(report.companyName, report.author)} />
          }
        >
          <Handling report={report} />
        </ReportCard>
      )}
    </ReportList>
  );
}
