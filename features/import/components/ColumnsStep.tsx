import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';

import { SelectField } from '@/components/form';
import { Button, Card, ListCard, Section, Text } from '@/components/ui';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { FACT_NAMES } from '@domain/change-wording';

import { columnsOf, FIELDS, guessMapping, isUsable, withColumn } from '../columns';
import type { Draft } from '../draft';
import { useStrings } from '../locales';
import { FileRow } from './FileRow';
import { ImportPage } from './ImportPage';

interface ColumnsStepProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
  onContinue: () => void;
  onDropFile: () => void;
}

export function ColumnsStep({
  draft,
  onChange,
  onContinue,
  onDropFile,
}: ColumnsStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { sheets, table, mapping } = draft;
  const columns = columnsOf(table).map(({ index, heading, samples }) => ({
    value: String(index),
    label: heading || t('columns.unnamed', { number: index + 1 }),
    note: truncate(samples[0]),
  }));
  const columnsOrNone = [...columns, { value: '', label: t('columns.none') }];

  function chooseSheet(name: string): void {
    const chosen = sheets.find((it) => it.sheet === name) ?? table;
    onChange({ ...draft, table: chosen, mapping: guessMapping(chosen) });
  }

  return (
    <ImportPage
      action={
        <Button label={common('continue')} disabled={!isUsable(mapping)} onPress={onContinue} />
      }
    >
      <ListCard>
        <FileRow draft={draft} onDrop={onDropFile} />
      </ListCard>
      <Section title={t('columns.heading')}>
        <Card gap="lg">
          <Text>{t('columns.lead')}</Text>
          {sheets.length > 1 && (
            <SelectField
              label={t('columns.sheet')}
              options={sheets.map(({ sheet }) => ({ value: sheet ?? '', label: sheet ?? '' }))}
              value={table.sheet ?? undefined}
              onChange={chooseSheet}
            />
          )}
          {FIELDS.map((field) => (
            <SelectField
              key={field}
              label={format.pick(FACT_NAMES[field])}
              options={field === 'msisdn' ? columns : columnsOrNone}
              value={String(mapping[field] ?? '')}
              onChange={(index) =>
                onChange({
                  ...draft,
                  mapping: withColumn(mapping, field, index ? Number(index) : undefined),
                })
              }
            />
          ))}
        </Card>
      </Section>
    </ImportPage>
  );
}
