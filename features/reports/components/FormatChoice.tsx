import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { Labelled, RadioCard } from '@/components/form';
import { ChipChoice, Column } from '@/components/ui';
import { type ReportFormat, reportFormatSchema } from '@domain/report';

import { useStrings } from '../locales';

const ICONS = { pdf: FileText, xlsx: FileSpreadsheet };
const OPTIONS = reportFormatSchema.options.map((value) => ({ value, label: value.toUpperCase() }));

interface FormatChoiceProps {
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function FormatCards({ value, onChange }: FormatChoiceProps): ReactNode {
  const t = useStrings();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('format')}>
      {OPTIONS.map((option) => (
        <RadioCard
          key={option.value}
          icon={ICONS[option.value]}
          title={option.label}
          subtitle={t(`formatHints.${option.value}`)}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

export function FormatChips({ value, onChange }: FormatChoiceProps): ReactNode {
  const t = useStrings();
  return (
    <Labelled label={t('format')}>
      <ChipChoice label={t('format')} options={OPTIONS} value={value} onChange={onChange} />
    </Labelled>
  );
}
