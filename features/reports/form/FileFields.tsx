import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Labelled, SwitchRow, useField } from '@/components/form';
import { ChipChoice, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { LANGUAGE_NAMES, languageSchema } from '@domain/language';
import { costCentreBasisSchema } from '@domain/report';
import { COST_CENTRE_BASIS_NAMES, REPORT_WORDS } from '@domain/report-wording';

import { FormatCards, FormatChips } from '../components/FormatChoice';
import { useStrings } from '../locales';
import { type FieldsProps, offersDetail } from './use-report-form';

const LANGUAGES = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function CostCentreBasis({ control }: FieldsProps): ReactNode {
  const t = useStrings();
  const { pick } = useFormat();
  const basis = useField(control, 'costCentres');
  const label = pick(REPORT_WORDS.costCentres);
  const options = costCentreBasisSchema.options.map((value) => ({
    value,
    label: pick(COST_CENTRE_BASIS_NAMES[value]),
  }));
  return (
    <Labelled label={label}>
      <ChipChoice {...basis} label={label} options={options} />
      <Text variant="caption" color="muted">
        {t(`basisHints.${basis.value}`)}
      </Text>
    </Labelled>
  );
}

/** Format, language and whatever options the type has. */
export function FileFields({ control }: FieldsProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const type = useWatch({ control, name: 'type' });
  const format = useField(control, 'format');
  const language = useField(control, 'language');
  const withDetail = useField(control, 'withDetail');
  return (
    <>
      {!wide && <FormatCards {...format} />}
      <Row spread wrap>
        {wide && <FormatChips {...format} />}
        <Labelled label={t('form.language')}>
          <ChipChoice {...language} label={t('form.language')} options={LANGUAGES} />
        </Labelled>
      </Row>
      {offersDetail({ type, format: format.value }) && (
        <SwitchRow
          title={t('form.withDetail')}
          subtitle={t('form.withDetailHint')}
          checked={withDetail.value}
          onChange={withDetail.onChange}
        />
      )}
      {type === 'costAllocation' && <CostCentreBasis control={control} />}
    </>
  );
}
