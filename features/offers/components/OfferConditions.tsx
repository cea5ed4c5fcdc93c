import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { Column, type Glyph, Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import type { OfferProps } from './OfferPrice';

function Condition({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Row top>
      <Icon glyph={icon} size={16} />
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Row>
  );
}

export function OfferConditions({ offer, catalogue }: OfferProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { validUntil, durationMonths, oneTimeFee, eligibleTariffIds, conditions } = offer;
  const tariffs = catalogue.tariffs
    .filter(({ id }) => eligibleTariffIds?.includes(id))
    .map(({ name }) => format.pick(name))
    .join(', ');
  return (
    <Column gap="sm">
      <Condition
        icon={CalendarClock}
        text={t('terms.lastDay', { date: format.date(validUntil, 'date') })}
      />
      {durationMonths !== null && (
        <Condition icon={Timer} text={t('terms.lasts', { count: durationMonths })} />
      )}
      {oneTimeFee > 0 && (
        <Condition icon={Wallet} text={t('terms.fee', { fee: format.money(oneTimeFee) })} />
      )}
      <Condition
        icon={Gauge}
        text={eligibleTariffIds ? t('terms.tariffs', { tariffs }) : t('terms.anyTariff')}
      />
      {conditions && <Condition icon={Info} text={format.pick(conditions)} />}
    </Column>
  );
}
