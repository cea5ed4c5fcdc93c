import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { DateField, FormField, Labelled, SelectField, useField } from '@/components/form';
import { Loaded } from '@/components/status';
import { ChipChoice, Skeleton } from '@/components/ui';
import { useAccounts } from '@/features/accounts';
import { useCatalogue } from '@/features/catalogue';
import { useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { SIM_TYPE_NAMES, simTypeSchema } from '@domain/line';
import { companyDetailSchema, type FieldName, simReasonSchema } from '@domain/request-fields';

import { useStrings } from '../locales';
import type { RequestFormControl } from '../request-form';
import { LinesField } from './LinesField';

interface RequestFieldProps<Name = FieldName> {
  control: RequestFormControl;
  name: Name;
  label: string;
}

const KEYBOARDS: Partial<Record<FieldName, Pick<TextInputProps, 'inputMode' | 'multiline'>>> = {
  quantity: { inputMode: 'numeric' },
  newOwnerCode: { inputMode: 'numeric' },
  contactPhone: { inputMode: 'tel' },
  amount: { inputMode: 'decimal' },
  newValue: { multiline: true },
};

const skeleton = <Skeleton height={68} />;

function Lines({ control, label }: RequestFieldProps): ReactNode {
  return <LinesField {...useField(control, 'fields.lineIds')} label={label} />;
}

function ChargeDate({ control, label }: RequestFieldProps): ReactNode {
  return <DateField {...useField(control, 'fields.chargedOn')} label={label} />;
}

function Account({ control, label }: RequestFieldProps): ReactNode {
  const field = useField(control, 'fields.accountId');
  return (
    <Loaded from={useAccounts()} skeleton={skeleton}>
      {(accounts) => (
        <SelectField
          {...field}
          label={label}
          options={accounts.map(({ id, accountNumber, name }) => ({
            value: id,
            label: [formatAccountNumber(accountNumber), name].filter(Boolean).join(' · '),
          }))}
        />
      )}
    </Loaded>
  );
}

function Tariff({ control, label }: RequestFieldProps): ReactNode {
  const format = useFormat();
  const field = useField(control, 'fields.tariffId');
  return (
    <Loaded from={useCatalogue()} skeleton={skeleton}>
      {({ tariffs }) => (
        <SelectField
          {...field}
          label={label}
          options={tariffs
            .filter((tariff) => tariff.allowedForCorporate)
            .map(({ id, name, monthlyFee }) => ({
              value: id,
              label: format.pick(name),
              note: format.money(monthlyFee),
            }))}
        />
      )}
    </Loaded>
  );
}

function Chips({
  control,
  name,
  label,
}: RequestFieldProps<'simType' | 'simReason' | 'companyDetail'>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { error, ...field } = useField(control, `fields.${name}`);
  const options = {
    simType: simTypeSchema.options.map((value) => ({
      value,
      label: format.pick(SIM_TYPE_NAMES[value]),
    })),
    simReason: simReasonSchema.options.map((value) => ({ value, label: t(`simReasons.${value}`) })),
    companyDetail: companyDetailSchema.options.map((value) => ({
      value,
      label: t(`companyDetails.${value}`),
    })),
  };
  return (
    <Labelled label={label} error={error}>
      <ChipChoice<string> {...field} label={label} options={options[name]} />
    </Labelled>
  );
}

/** The control for one of a request's own fields. */
export function RequestField(props: RequestFieldProps): ReactNode {
  const { name } = props;
  switch (name) {
    case 'lineIds':
      return <Lines {...props} />;
    case 'accountId':
      return <Account {...props} />;
    case 'tariffId':
      return <Tariff {...props} />;
    case 'chargedOn':
      return <ChargeDate {...props} />;
    case 'simType':
    case 'simReason':
    case 'companyDetail':
      return <Chips {...props} name={name} />;
    default:
      return <FormField {...props} {...KEYBOARDS[name]} name={`fields.${name}`} />;
  }
}
