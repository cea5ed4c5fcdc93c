import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Panel, Text } from '@/components/ui';
import { lineFullName } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { formatAccountNumber } from '@domain/account';
import { SIM_TYPE_NAMES } from '@domain/line';
import { formatPhone } from '@domain/phone';
import { fieldsOf, type ServiceRequest } from '@domain/request';

import { useStrings } from '../locales';
import { useFieldLabel } from '../naming';

/** What was entered in the form's own fields. The topic is left out, being the request's title. */
export function RequestFacts({ request }: { request: ServiceRequest }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const labelOf = useFieldLabel(request);
  const names = fieldsOf(request).filter((name) => name !== 'topic');
  if (names.length === 0) return null;

  const { details } = request;
  const words = {
    ...details,
    lineIds: details.lines?.map(lineFullName).join('\n'),
    accountId: details.accountNumber && formatAccountNumber(details.accountNumber),
    tariffId: details.tariffName && format.pick(details.tariffName),
    simType: details.simType && format.pick(SIM_TYPE_NAMES[details.simType]),
    simReason: details.simReason && t(`simReasons.${details.simReason}`),
    contactPhone: details.contactPhone && formatPhone(details.contactPhone),
    amount: details.amount && format.money(details.amount),
    chargedOn: details.chargedOn && format.date(details.chargedOn, 'date'),
    companyDetail: details.companyDetail && t(`companyDetails.${details.companyDetail}`),
  };

  return (
    <Panel style={styles.facts}>
      {names.map((name) => (
        <Column key={name} style={name === 'lineIds' ? styles.wholeRow : styles.fact}>
          <Text variant="caption" color="muted">
            {labelOf(name)}
          </Text>
          <Text variant="strong" color="navy" selectable>
            {words[name]}
          </Text>
        </Column>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.xxl },
  fact: { flexShrink: 1 },
  wholeRow: { width: '100%' },
});
