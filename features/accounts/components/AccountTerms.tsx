import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';

import { CopyFact, Divided, Icon, ListCard, ListRow, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { type Account, bankDetailsSchema } from '@domain/account';
import { groupCharacters } from '@domain/text';

import { useStrings } from '../locales';
import { ThresholdSheet } from './ThresholdSheet';

/** An account's numbers, credit, billing date, warning level and bank details. */
export function AccountTerms({ account }: { account: Account }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<'threshold' | 'topUp' | null>(null);
  const close = (): void => setSheet(null);
  const { bankDetails, billedThrough, lowBalanceThreshold: threshold } = account;

  // Collapsed on a phone, so that the transactions start above the fold.
  if (!wide && !isExpanded) {
    return (
      <ListCard>
        <ListRow
          icon={Landmark}
          title={t('details')}
          accessory={<Icon glyph={ChevronDown} size={18} color="accent" />}
          aria-expanded={false}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Smartphone}
          title={t('numbers')}
          value={format.count(account.lineCount)}
          href={`/numbers?account=${account.id}`}
        />
        <ListRow
          icon={FileChartColumn}
          title={t('report')}
          href={`/reports/new?account=${account.id}`}
        />
        {bankDetails && (
          <ListRow icon={Landmark} title={t('topUp.title')} onPress={() => setSheet('topUp')} />
        )}
        <ListRow
          icon={BellRing}
          title={t('threshold.title')}
          subtitle={
            threshold === null
              ? t('threshold.off')
              : t('threshold.below', { amount: format.money(threshold) })
          }
          onPress={() => setSheet('threshold')}
        />
        <ListRow
          icon={CreditCard}
          title={t('creditLimit')}
          subtitle={format.money(account.creditLimit)}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('billedThrough')}
          subtitle={billedThrough ? format.date(billedThrough, 'date') : t('notBilled')}
        />
      </ListCard>
      {sheet === 'threshold' && <ThresholdSheet account={account} onClose={close} />}
      {sheet === 'topUp' && bankDetails && (
        <Sheet title={t('topUp.title')} onClose={close}>
          <Text color="muted">{t('topUp.lead')}</Text>
          <Divided>
            {bankDetailsSchema.keyof().options.map((field) => (
              <CopyFact
                key={field}
                name={t(`topUp.${field}`)}
                value={field === 'iban' ? groupCharacters(bankDetails.iban) : bankDetails[field]}
                copy={bankDetails[field]}
              />
            ))}
          </Divided>
        </Sheet>
      )}
    </>
  );
}
