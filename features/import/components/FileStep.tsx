import Check from 'lucide-react-native/icons/check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { TaskStatus } from '@/components/status';
import { Button, Card, Column, Icon, Row, Section, Text } from '@/components/ui';

import { type Draft, IMPORT_LIMITS } from '../draft';
import { useStrings } from '../locales';
import { useFileChoice } from '../use-file-choice';
import { ExampleTable } from './ExampleTable';
import { ImportPage } from './ImportPage';

const RULES = ['preview', 'blank', 'existing'] as const;

export function FileStep({ onRead }: { onRead: (draft: Draft) => void }): ReactNode {
  const t = useStrings();
  const choice = useFileChoice(onRead);
  return (
    <ImportPage
      action={
        <>
          <TaskStatus task={choice} />
          <Button
            icon={Upload}
            label={t('file.choose')}
            busy={choice.busy}
            onPress={choice.choose}
          />
          <Text variant="caption" color="muted" align="center">
            {t('file.limits', { ...IMPORT_LIMITS })}
          </Text>
        </>
      }
    >
      <Section title={t('file.heading')}>
        <Card gap="lg">
          <Text>{t('file.lead')}</Text>
          <ExampleTable />
          <Column gap="sm">
            {RULES.map((rule) => (
              <Row key={rule} top>
                <Icon glyph={Check} color="success" />
                <Text color="muted">{t(`file.rules.${rule}`)}</Text>
              </Row>
            ))}
          </Column>
        </Card>
      </Section>
    </ImportPage>
  );
}
