import type { ReactNode } from 'react';

import { RadioCard, SelectField } from '@/components/form';
import { Column, Section } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { REQUEST_TYPE_NAMES, type RequestType, requestTypeSchema } from '@domain/request';

import { useStrings } from '../locales';
import { TYPE_ICONS } from '../naming';

interface TypeChoiceProps {
  value: RequestType | undefined;
  onChange: (type: RequestType) => void;
}

/** Cards that explain the types. On a phone they fold into one field once the form is under them. */
export function TypeChoice({ value, onChange }: TypeChoiceProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const options = requestTypeSchema.options.map((type) => ({
    value: type,
    label: format.pick(REQUEST_TYPE_NAMES[type]),
  }));

  if (value && !wide) {
    return <SelectField label={t('type')} options={options} value={value} onChange={onChange} />;
  }
  return (
    <Section title={t('form.question')}>
      <Column gap="md" role="radiogroup" aria-label={t('type')}>
        {options.map(({ value: type, label }) => (
          <RadioCard
            key={type}
            icon={TYPE_ICONS[type]}
            title={label}
            subtitle={t(`typeHints.${type}`)}
            checked={type === value}
            onChange={() => onChange(type)}
          />
        ))}
      </Column>
    </Section>
  );
}
