import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarAction, Screen } from '@/components/shell';
import { Column, Row, Section } from '@/components/ui';
import { space } from '@/lib/theme';

import { Pane } from '../components/Pane';
import { useStrings } from '../locales';
import { FileFields } from './FileFields';
import { KeepFields } from './KeepFields';
import { Preview } from './Preview';
import { ScopeFields } from './ScopeFields';
import { SubmitButton } from './SubmitButton';
import { TypeField } from './TypeField';
import type { ReportForm } from './use-report-form';

/** The whole form of a wide screen, beside its preview. */
export function SideBySide({ form }: { form: ReportForm }): ReactNode {
  const t = useStrings();
  const { control } = form;
  return (
    <Screen
      title={t('new')}
      back="/reports"
      width="full"
      scroll={false}
      actions={<BarAction icon={Bookmark} label={t('saved.title')} href="/reports/saved" />}
    >
      <TypeField control={control} />
      <Row grow gap="xl" style={styles.panes}>
        <Column gap="sm" style={styles.form}>
          <Pane>
            <Section title={t('form.scope')} gap="sm">
              <ScopeFields control={control} />
            </Section>
            <Section title={t('form.file')} gap="sm" style={styles.file}>
              <FileFields control={control} />
              <KeepFields control={control} />
            </Section>
          </Pane>
          <SubmitButton {...form} />
        </Column>
        <Pane>
          <Preview {...form} />
        </Pane>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch', marginTop: space.xs },
  form: { width: 356, paddingBottom: space.xl },
  file: { marginTop: space.sm },
});
