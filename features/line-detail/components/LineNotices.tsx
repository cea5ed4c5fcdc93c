import CardSim from 'lucide-react-native/icons/card-sim';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Catalogue } from '@domain/catalogue';
import { CHANGE_NAMES, wordChange } from '@domain/change-wording';

import type { RecentOperation } from '../api';
import { useStrings } from '../locales';
import type { OpenLine } from '../store';

interface OperationNoticeProps {
  operation: RecentOperation;
  catalogue: Catalogue;
}

function OperationNotice({ operation, catalogue }: OperationNoticeProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const change = format.pick(CHANGE_NAMES[operation.type]);
  if (operation.error !== null) {
    return (
      <Notice
        tone="danger"
        title={t('result.failed', { change })}
        text={`${operation.error}\n${format.moment(operation.at)}`}
      />
    );
  }
  const asked = wordChange(operation, catalogue, format.language)
    .map(({ name, after }) => `${name}: ${after}`)
    .join('\n');
  return <Notice tone="warning" icon={Clock} title={t('result.pending')} text={asked || change} />;
}

/** What needs saying before anything else: a block, a change under way or failed, a lost SIM. */
export function LineNotices({ line, catalogue, detail }: OpenLine): ReactNode {
  const t = useStrings();
  const unfinished = detail.data?.operations.filter(({ state }) => state !== 'done') ?? [];
  const reportedLost = unfinished.some(({ after }) => after.reason === 'lostOrStolen');
  return (
    <>
      {line.status === 'blocked' && (
        <Notice tone="danger" title={t('blocked')} text={line.blockedReason ?? t('noReason')} />
      )}
      {unfinished.map((operation) => (
        <OperationNotice key={operation.id} operation={operation} catalogue={catalogue} />
      ))}
      {(line.simLost || reportedLost) && (
        <>
          <Notice title={t('lost.title')} text={t('lost.text')} />
          <Button
            small
            variant="outline"
            icon={CardSim}
            label={t('lost.replace')}
            href={`/requests/new?type=accountAction&kind=replaceSim&reason=lostOrStolen&line=${line.id}`}
          />
        </>
      )}
    </>
  );
}
