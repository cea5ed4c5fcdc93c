import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import type { Report, ReportState } from '@domain/report';
import { nameCoverage, namePeriod, REPORT_NAMES } from '@domain/report-wording';

import { useStrings } from '../locales';
import { isCancelled, joinFacts } from '../naming';
import { TypeHeading } from './TypeHeading';

const TONES: Record<ReportState | 'cancelled', Tone> = {
  queued: 'neutral',
  building: 'warning',
  ready: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

interface ReportHeadingProps {
  report: Report;
  /** Who or what ordered it, for a line that also says when. */
  origin?: string;
}

export function ReportHeading({ report, origin }: ReportHeadingProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const state = isCancelled(report) ? 'cancelled' : report.state;
  const captions = [
    joinFacts(
      namePeriod(report.period, format.language),
      nameCoverage(report.coverage, format.language),
    ),
    joinFacts(
      report.format.toUpperCase(),
      state === 'ready' && format.bytes(sumBy(report.files, 'size')),
      origin !== undefined && joinFacts(origin, format.recent(report.createdAt)),
    ),
  ];
  return (
    <TypeHeading
      type={report.type}
      title={format.pick(REPORT_NAMES[report.type])}
      captions={captions}
      badge={<Badge label={t(`states.${state}`)} tone={TONES[state]} />}
    />
  );
}
