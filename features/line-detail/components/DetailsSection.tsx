import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CardSim from 'lucide-react-native/icons/card-sim';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/ui';
import { useAccounts } from '@/features/accounts';
import { EDITOR_ICONS, type EditorKind, useEditorName } from '@/features/line-editors';
import { useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { FACT_NAMES } from '@domain/change-wording';
import { SIM_TYPE_NAMES } from '@domain/line';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';
import { lockedRow } from './locked-row';
import { RowGroup } from './Surfaces';

interface DetailsSectionProps extends OpenLine {
  onEdit: (kind: EditorKind) => void;
}

/** The company's own notes, which a line takes in any state, and the operator's facts. */
export function DetailsSection({ line, onEdit }: DetailsSectionProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const editorName = useEditorName();
  const online = useOnline();
  const account = useAccounts().data?.find(({ id }) => id === line.accountId);

  const noteRow = (kind: EditorKind, value: string | null): ReactNode => (
    <ListRow
      icon={EDITOR_ICONS[kind]}
      title={editorName(kind)}
      subtitle={value ?? t('notSet')}
      {...lockedRow(online ? undefined : common('offline.noChanges'))}
      onPress={() => onEdit(kind)}
    />
  );

  return (
    <Section title={t('details')}>
      <RowGroup>
        {noteRow('costCentre', line.costCentre)}
        {noteRow(
          'monthlyLimit',
          line.monthlyLimit ? t('limitNote', { limit: format.money(line.monthlyLimit) }) : null,
        )}
        {account && (
          <ListRow
            icon={Wallet}
            title={format.pick(FACT_NAMES.accountNumber)}
            subtitle={[formatAccountNumber(account.accountNumber), account.name]
              .filter(Boolean)
              .join(' · ')}
            href={`/accounts/${account.id}`}
          />
        )}
        <ListRow
          icon={CardSim}
          title={format.pick(SIM_TYPE_NAMES[line.simType])}
          subtitle={`${format.pick(FACT_NAMES.iccid)} ${line.iccid}`}
        />
        {line.lastUsedAt !== null && (
          <ListRow
            icon={CalendarClock}
            title={t('lastUsed')}
            subtitle={format.moment(line.lastUsedAt)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
