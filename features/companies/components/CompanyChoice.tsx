import type { ReactNode } from 'react';

import { type FieldProps, FilterChip, SelectField } from '@/components/form';
import { Loaded } from '@/components/status';
import { Notice, Skeleton } from '@/components/ui';

import { useStrings } from '../locales';
import { useCompanyOptions } from '../store';

interface CompanyChipProps {
  values: string[];
  onChange: (companyIds: string[]) => void;
}

/** Filters a manager's list by company, if they have several. */
export function CompanyChip(props: CompanyChipProps): ReactNode {
  const t = useStrings();
  const { data: options = [] } = useCompanyOptions();
  if (options.length < 2 && props.values.length === 0) return null;
  return <FilterChip {...props} label={t('company')} options={options} />;
}

export function CompanyField(props: FieldProps<string>): ReactNode {
  const t = useStrings();
  return (
    <Loaded from={useCompanyOptions()} skeleton={<Skeleton height={68} />}>
      {(options) =>
        options.length > 0 ? (
          <SelectField {...props} label={t('company')} options={options} />
        ) : (
          <Notice tone="warning" text={t('none')} />
        )
      }
    </Loaded>
  );
}
