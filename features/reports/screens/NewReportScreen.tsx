import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLayout } from '@/lib/layout';

import { SideBySide } from '../form/SideBySide';
import { type Start, startSchema, useReportForm } from '../form/use-report-form';
import { Wizard } from '../form/Wizard';

function NewReport({ start }: { start: Start }): ReactNode {
  const form = useReportForm(start);
  return useLayout().wide ? (
    <SideBySide form={form} />
  ) : (
    <Wizard form={form} firstStep={start.type ? 'format' : 'type'} />
  );
}

export function NewReportScreen(): ReactNode {
  const start = startSchema.parse(useLocalSearchParams());
  // Another link to a form that is still open starts it afresh.
  return <NewReport key={JSON.stringify(start)} start={start} />;
}
