import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Balance, Card, Column, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { radius } from '@/lib/theme';
import { type Account, formatAccountNumber } from '@domain/account';

import { useStrings } from '../locales';
import { SHORTFALL_TONES, shortfallOf } from '../standing';

export function AccountCard({ account }: { account: Account }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const shortfall = shortfallOf(account);
  return (
    <Touchable href={`/accounts/${account.id}`} style={styles.link}>
      <Card gap="sm" style={styles.fill}>
        <Row top style={styles.fill}>
          <Column grow>
            <Text variant="strong" color="navy">
              {t('account', { number: formatAccountNumber(account.accountNumber) })}
            </Text>
            {account.name && (
              <Text variant="caption" color="muted">
                {account.name}
              </Text>
            )}
          </Column>
          <Icon glyph={ChevronRight} size={18} color="accent" />
        </Row>
        <Row spread wrap>
          <Balance variant="title" amount={account.balance} />
          {shortfall && (
            <Badge label={t(`shortfall.${shortfall}`)} tone={SHORTFALL_TONES[shortfall]} />
          )}
        </Row>
        <Divider />
        <Row spread wrap>
          <Text variant="caption" color="muted">
            {t('creditLimit')} {format.money(account.creditLimit)}
          </Text>
          <Text variant="label" color="navy">
            {common('numbers', { count: account.lineCount })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, borderRadius: radius.card },
  fill: { flexGrow: 1 },
});
