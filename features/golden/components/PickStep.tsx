import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField, PUNCTUATED_NUMBER_KEYBOARD } from '@/components/form';
import { OfflineNotice, TaskStatus } from '@/components/status';
import { ChipChoice, Column, Notice, Text } from '@/components/ui';
import { LineStep } from '@/features/lines';
import { useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { sizes } from '@/lib/theme';
import { goldenCategorySchema, type GoldenOrder } from '@domain/golden';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import type { Filter } from '../use-filter';
import type { Moves } from '../use-moves';
import { NumberList } from './NumberList';

interface PickStepProps {
  line: Line;
  lastOrder: GoldenOrder | null;
  filter: Filter;
  moves: Moves;
}

export function PickStep({ line, lastOrder, filter, moves }: PickStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const online = useOnline();
  const categories = goldenCategorySchema.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
  }));
  const status = (moves.busy || moves.error) && <TaskStatus task={moves} />;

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
          keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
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
      <NumberList query={filter.query} moves={moves} />
    </LineStep>
  );
}

const styles = StyleSheet.create({
  filters: { maxWidth: sizes.form },
});
