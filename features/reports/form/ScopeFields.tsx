import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FilterSheet, Labelled, PeriodField, SelectButton, useField } from '@/components/form';
import { IconButton, Panel, Row, Text } from '@/components/ui';
import { useAccounts } from '@/features/accounts';
import { lineFullName, useLines } from '@/features/lines';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { FACT_NAMES } from '@domain/change-wording';
import { REPORT_WORDS } from '@domain/report-wording';

import { useStrings } from '../locales';
import { joinFacts } from '../naming';
import type { FieldsProps } from './use-report-form';

function Dates({ control }: FieldsProps): ReactNode {
  const period = useField(control, 'period');
  const { onChange: setMistyped } = useField(control, 'periodMistyped');
  // The field starts from the last valid period each time that it is shown.
  useEffect(() => void setMistyped(false), [setMistyped]);
  return (
    <PeriodField
      initial={period.value}
      onChange={(typed) => {
        setMistyped(typed === null);
        if (typed) period.onChange(typed);
      }}
    />
  );
}

function Accounts({ control }: FieldsProps): ReactNode {
  const t = useStrings();
  const { pick } = useFormat();
  const { value: ids, onChange } = useField(control, 'accountIds');
  const [open, setOpen] = useState(false);
  const label = pick(REPORT_WORDS.accounts);
  const options = (useAccounts().data ?? []).map(({ id, accountNumber, name }) => ({
    value: id,
    label: joinFacts(formatAccountNumber(accountNumber), name),
  }));
  const only = options.find(({ value }) => ids.length === 1 && value === ids[0]);
  const chosen = only?.label ?? t('form.someAccounts', { chosen: ids.length, all: options.length });
  return (
    <>
      <SelectButton
        label={label}
        text={ids.length > 0 ? chosen : pick(REPORT_WORDS.allAccounts)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet
          label={label}
          options={options}
          values={ids}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function OneLine({ id, onClear }: { id: string; onClear: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const line = useLines().data?.byId.get(id);
  return (
    <Labelled label={format.pick(FACT_NAMES.msisdn)}>
      <Panel style={styles.line}>
        <Row spread>
          <Text variant="strong" color="navy">
            {line ? lineFullName(line) : common('numbers', { count: 1 })}
          </Text>
          <IconButton icon={X} size={18} label={t('form.allNumbers')} onPress={onClear} />
        </Row>
      </Panel>
    </Labelled>
  );
}

/** The period, and the accounts or the one number that a link chose. */
export function ScopeFields({ control }: FieldsProps): ReactNode {
  const line = useField(control, 'lineId');
  return (
    <>
      <Dates control={control} />
      {line.value ? (
        <OneLine id={line.value} onClear={() => line.onChange(null)} />
      ) : (
        <Accounts control={control} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 2, paddingRight: 2 },
});
