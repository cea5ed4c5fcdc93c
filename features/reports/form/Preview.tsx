import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded } from '@/components/status';
import {
  Badge,
  Card,
  EmptyState,
  Icon,
  Notice,
  Panel,
  Row,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import type { Language } from '@domain/language';
import type { ReportRequest } from '@domain/report';
import { type Figure, formatCell, type ReportPreview } from '@domain/report-table';
import { REPORT_WORDS } from '@domain/report-wording';

import { useStrings } from '../locales';
import { joinFacts } from '../naming';
import { usePreview } from '../store';
import { PreviewTable } from './PreviewTable';
import { RequestHeading } from './RequestHeading';
import type { ReportForm } from './use-report-form';

const skeleton = (
  <>
    <Skeleton height={64} />
    <SkeletonRows count={4} />
  </>
);

interface TotalProps extends Figure {
  language: Language;
  tileCount: number;
}

function Total({ name, kind, value, main, language, tileCount }: TotalProps): ReactNode {
  return (
    <Panel accessible style={[styles.total, tileCount > 4 && styles.oneThird, main && styles.main]}>
      <Text variant="caption" color={main ? 'onNavy' : 'navy'}>
        {name}
      </Text>
      <Text variant="heading" color={main ? 'onNavy' : 'navy'} figures>
        {formatCell(kind, value, language)}
      </Text>
    </Panel>
  );
}

function Extent({ rows, rowCount, tables, agreement }: ReportPreview): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const contents = tables.map((table) =>
    table.rowCount === null ? table.name : `${table.name}\u00A0(${format.count(table.rowCount)})`,
  );
  return (
    <>
      <Row spread wrap>
        <Text variant="label" color="navy">
          {rows.length < rowCount
            ? t('preview.someRows', { shown: rows.length, count: rowCount })
            : t('preview.allRows', { count: rowCount })}
        </Text>
        {agreement && (
          <Row gap="xs" style={styles.agreement}>
            <Icon glyph={CircleCheck} size={16} color="success" />
            <Text variant="caption" color="success">
              {agreement}
            </Text>
          </Row>
        )}
      </Row>
      {tables.length > 1 && (
        <Text variant="caption" color="muted">
          {t('preview.tables', { tables: joinFacts(...contents) })}
        </Text>
      )}
    </>
  );
}

function Contents({ request }: { request: ReportRequest }): ReactNode {
  const format = useFormat();
  const { language } = request;
  return (
    <Loaded from={usePreview(request)} skeleton={skeleton}>
      {(preview) => (
        <>
          <Row wrap style={styles.totals}>
            {preview.figures.map((figure) => (
              <Total
                key={figure.name}
                {...figure}
                language={language}
                tileCount={preview.figures.length}
              />
            ))}
          </Row>
          {preview.provisional && (
            <Notice tone="warning" text={format.pick(REPORT_WORDS.provisionalNote)} />
          )}
          {preview.empty && <Notice text={format.pick(REPORT_WORDS.empty)} />}
          {preview.rows.length > 0 && (
            <>
              <PreviewTable {...preview} language={language} />
              <Extent {...preview} />
            </>
          )}
        </>
      )}
    </Loaded>
  );
}

/** The totals and first rows that the file will have, in the file's language. */
export function Preview(form: ReportForm): ReactNode {
  const t = useStrings();
  return (
    <Card role="region" aria-label={t('preview.title')} style={styles.card}>
      <RequestHeading {...form} badge={<Badge tone="neutral" label={t('preview.title')} />} />
      {form.periodMistyped ? (
        <EmptyState
          icon={CalendarX}
          title={t('preview.noPeriod')}
          hint={t('preview.noPeriodHint')}
        />
      ) : (
        <Contents request={form.request} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  totals: { alignItems: 'stretch' },
  total: { flexGrow: 1, flexBasis: 0, minWidth: 140, rowGap: 2, padding: space.md },
  oneThird: { flexBasis: '30%' },
  main: { backgroundColor: colors.navy },
  agreement: { flexShrink: 1 },
});
