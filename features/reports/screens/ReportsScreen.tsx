import { useValue } from '@legendapp/state/react';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarAction, Screen } from '@/components/shell';
import { Button, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { Bell } from '@/features/notifications';
import { useCommonStrings } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { radius, sizes, space } from '@/lib/theme';
import type { Report } from '@domain/report';

import { Outcome } from '../components/Outcome';
import { Pane } from '../components/Pane';
import { ReportCard } from '../components/ReportCard';
import { ReportDetail } from '../components/ReportDetail';
import { ReportHeading } from '../components/ReportHeading';
import { ReportList } from '../components/ReportList';
import { SavedList } from '../components/SavedList';
import { filter$ } from '../filter';
import { useStrings } from '../locales';
import { useReports } from '../store';

function OwnReport({ report, selected }: { report: Report; selected: boolean }): ReactNode {
  const { wide } = useLayout();
  const { id } = report;
  // When wide the screen stays, and with it the list's scroll.
  const open = (): void => (wide ? router.setParams({ id }) : router.push(`/reports/${id}`));
  const heading = (
    <Touchable feedback="tint" aria-current={selected} onPress={open} style={styles.opener}>
      <ReportHeading report={report} origin={report.scheduleName ?? report.author} />
    </Touchable>
  );
  return (
    <ReportCard heading={heading} selected={selected}>
      <Outcome report={report} onMore={open} />
    </ReportCard>
  );
}

function OwnReports({ openId }: { openId?: string }): ReactNode {
  const t = useStrings();
  const filter = useValue(filter$);
  return (
    <ReportList
      list={useReports(filter)}
      filter={filter}
      onFilter={(next) => filter$.set(next)}
      emptyHint={t('empty.hint')}
    >
      {(report) => <OwnReport key={report.id} report={report} selected={report.id === openId} />}
    </ReportList>
  );
}

/** The open report, and until there is one the saved reports. */
function Aside({ openId }: { openId?: string }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const title = t(openId ? 'report' : 'saved.title');
  return (
    <Pane role="region" aria-label={title}>
      <Row spread style={styles.asideHead}>
        <Text variant="heading" color="accent" level={2}>
          {title}
        </Text>
        {openId && (
          <IconButton
            icon={X}
            label={common('close')}
            onPress={() => router.dismissTo('/reports')}
          />
        )}
      </Row>
      {openId ? <ReportDetail id={openId} /> : <SavedList />}
    </Pane>
  );
}

/** The list, or one report. When wide, both. */
export function ReportsScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const create = <Button small={wide} icon={Plus} label={t('new')} href="/reports/new" />;

  if (wide) {
    return (
      <Screen title={t('title')} width="full" scroll={false} actions={create}>
        <Row grow gap="xl" style={styles.panes}>
          <Pane>
            <OwnReports openId={id} />
          </Pane>
          <Column style={styles.aside}>
            <Aside key={id} openId={id} />
          </Column>
        </Row>
      </Screen>
    );
  }
  if (id) {
    return (
      <Screen title={t('report')} back="/reports" width="form">
        <ReportDetail key={id} id={id} />
      </Screen>
    );
  }
  const actions = (
    <>
      <BarAction icon={Bookmark} label={t('saved.title')} href="/reports/saved" />
      <Bell />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} footer={create}>
      <OwnReports />
    </Screen>
  );
}

const styles = StyleSheet.create({
  opener: { margin: -space.xs, padding: space.xs, borderRadius: radius.panel },
  panes: { alignItems: 'stretch' },
  aside: { width: '44%', maxWidth: sizes.sidePanel },
  asideHead: { minHeight: sizes.touch },
});
