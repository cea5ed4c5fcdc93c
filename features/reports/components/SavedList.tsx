import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';

import { Loaded } from '@/components/status';
import { Column, EmptyState, Icon, IconButton, Row, SkeletonRows, Text } from '@/components/ui';
import { useOnline, useToday } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { presetPeriod } from '@domain/period';
import type { SavedReport } from '@domain/report';
import { nameCoverage, namePeriod, REPORT_NAMES } from '@domain/report-wording';

import { submitReport } from '../api';
import { useStrings } from '../locales';
import { joinFacts } from '../naming';
import { useSavedReports } from '../store';
import { useQueue } from '../use-queue';
import { ReportCard } from './ReportCard';
import { RowTask } from './RowTask';
import { SavedSheet } from './SavedSheet';
import { TypeHeading } from './TypeHeading';

function SavedCard({ saved }: { saved: SavedReport }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const [editing, setEditing] = useState(false);
  const running = useQueue(submitReport);
  const { name, request, preset, nextMonth } = saved;
  const period = preset ? presetPeriod(preset, today) : request.period;

  const captions = [
    joinFacts(format.pick(REPORT_NAMES[request.type]), request.format.toUpperCase()),
    joinFacts(
      preset ? common(`period.${preset}`) : namePeriod(period, format.language),
      nameCoverage(saved.coverage, format.language),
    ),
  ];
  const heading = (
    <Row top>
      <Column grow>
        <TypeHeading type={request.type} title={name} captions={captions} />
      </Column>
      <IconButton
        icon={Pencil}
        size={18}
        label={t('saved.edit', { name })}
        disabled={!online}
        onPress={() => setEditing(true)}
      />
    </Row>
  );

  return (
    <ReportCard heading={heading}>
      <RowTask
        task={running}
        variant="outline"
        icon={Play}
        label={t('saved.run')}
        aria-label={`${t('saved.run')}: ${name}`}
        onPress={() => running.run({ ...request, period })}
      >
        <Row>
          {nextMonth && <Icon glyph={CalendarSync} size={16} />}
          <Text variant="caption" color={nextMonth ? 'navy' : 'muted'}>
            {nextMonth
              ? t('saved.next', { month: format.date(nextMonth, 'monthYear') })
              : t('saved.onRequest')}
          </Text>
        </Row>
      </RowTask>
      {editing && <SavedSheet saved={saved} onClose={() => setEditing(false)} />}
    </ReportCard>
  );
}

export function SavedList(): ReactNode {
  const t = useStrings();
  return (
    <Loaded from={useSavedReports()} skeleton={<SkeletonRows count={3} />}>
      {(all) =>
        all.length > 0 ? (
          <Column gap="md" role="list" aria-label={t('saved.title')}>
            {all.map((saved) => (
              <SavedCard key={saved.id} saved={saved} />
            ))}
          </Column>
        ) : (
          <EmptyState icon={Bookmark} title={t('saved.empty')} hint={t('saved.emptyHint')} />
        )
      }
    </Loaded>
  );
}
