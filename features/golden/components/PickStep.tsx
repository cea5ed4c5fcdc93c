import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/form';
import { OfflineNotice, TaskStatus } from '@/components/status';
import { ChipChoice, Column, Notice, Text } from '@/components/ui';
import { LineStep } from '@/features/lines';
import { type TaskState, useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { sizes } from '@/lib/theme';
import { goldenCategorySchema, type GoldenOrder } from '@domain/golden';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import type { Filter } from '../use-filter';
import { NumberList } from './NumberList';

interface PickStepProps {
  line: Line;
  lastOrder: GoldenOrder | null;
  filter: Filter;
  task: TaskState;
  onReserve: (msisdn: string) => void;
}

export function PickStep({ line, lastOrder, filter, task, onReserve }: PickStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const online = useOnline();
  const [chosen, setChosen] = useState<string | null>(null);
  const categories = goldenCategorySchema.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
  }));
  const status = (task.busy || task.error) && <TaskStatus task={task} />;

  function choose(msisdn: string): void {
    if (task.busy) return;
    setChosen(msisdn);
    onReserve(msisdn);
  }

  return (
    <LineStep
      line={line}
      title={t('title')}
      width="page"
      footer={online ? status : <OfflineNotice />}
    >
      {lastOrder?.error && (
        <Notice
          tone="danger"
          title={t('refused', { number: formatPhone(lastOrder.msisdn) })}
          text={lastOrder.error}
        />
      )}
      <Column gap="sm" style={styles.filters}>
        <SearchField
          label={t('pattern.label')}
          placeholder={t('pattern.placeholder')}
          hint={t('pattern.hint')}
          error={filter.errorCode && format.error(filter.errorCode)}
          keyboardType="numbers-and-punctuation"
          value={filter.text}
          onChangeText={filter.setText}
        />
        <ChipChoice
          label={t('category')}
          options={[{ value: null, label: common('all') }, ...categories]}
          value={filter.query.category}
          onChange={filter.setCategory}
        />
        <Text color="muted">{t('lead')}</Text>
      </Column>
      <NumberList query={filter.query} busyWith={task.busy ? chosen : null} onChoose={choose} />
    </LineStep>
  );
}

const styles = StyleSheet.create({
  filters: { maxWidth: sizes.form },
});
