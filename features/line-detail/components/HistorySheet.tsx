import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { Loaded, ShowMore } from '@/components/status';
import { Divided, EmptyState, Sheet } from '@/components/ui';
import { ResultRow } from '@/features/line-editors';
import { lineFullName } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { CHANGE_NAMES } from '@domain/change-wording';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import { useLineHistory } from '../store';

export function HistorySheet({ line, onClose }: { line: Line; onClose: () => void }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const history = useLineHistory(line.id);
  return (
    <Sheet title={t('history.title')} subtitle={lineFullName(line)} onClose={onClose}>
      <Loaded from={history}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState icon={History} title={t('history.none')} hint={t('history.noneHint')} />
          ) : (
            <Divided>
              {rows.map((entry) => (
                <ResultRow
                  key={entry.id}
                  title={format.pick(CHANGE_NAMES[entry.kind])}
                  note={[format.moment(entry.at), entry.author].filter(Boolean).join(' · ')}
                  result={entry}
                />
              ))}
            </Divided>
          )
        }
      </Loaded>
      <ShowMore list={history} />
    </Sheet>
  );
}
