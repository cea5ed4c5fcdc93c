import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { useToday } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import type { Day } from '@domain/kyiv-time';
import { type Period, presetOf } from '@domain/period';

import { Button, Chip, Sheet } from '../ui';
import { PeriodField } from './PeriodField';

interface PeriodChipProps {
  value: Period;
  onChange: (period: Period) => void;
  earliest?: Day;
}

/** A list's period filter. */
export function PeriodChip({ value, onChange, earliest }: PeriodChipProps): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const preset = presetOf(value, useToday());
  const [editing, setEditing] = useState<{ draft: Period | null } | null>(null);
  const label = preset
    ? t(`period.${preset}`)
    : `${format.date(value.from, 'numericDate')} – ${format.date(value.to, 'numericDate')}`;

  function apply(): void {
    if (editing?.draft) onChange(editing.draft);
    setEditing(null);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('period.title')}: ${label}`}
        icon={ChevronDown}
        onPress={() => setEditing({ draft: value })}
      />
      {editing && (
        <Sheet
          title={t('period.title')}
          onClose={() => setEditing(null)}
          footer={<Button label={t('done')} disabled={!editing.draft} onPress={apply} />}
        >
          <PeriodField
            initial={value}
            earliest={earliest}
            onChange={(draft) => setEditing({ draft })}
          />
        </Sheet>
      )}
    </>
  );
}
