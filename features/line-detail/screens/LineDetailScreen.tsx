import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';

import { BarAction, Screen } from '@/components/shell';
import { lineName } from '@/features/lines';

import { LineHeading } from '../components/LineHeading';
import { LineSections, type OpenSheet } from '../components/LineSections';
import { StatusButton } from '../components/StatusButton';
import { useStrings } from '../locales';
import { useOpenLine } from '../store';

function LineScreen({ lineId }: { lineId: string }): ReactNode {
  const t = useStrings();
  const loadable = useOpenLine(lineId);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const open = loadable.data;
  return (
    <Screen
      title={open ? lineName(open.line) : t('title')}
      titleAlign={open ? 'none' : 'centre'}
      back="/numbers"
      actions={
        open && (
          <BarAction
            icon={History}
            label={t('history.title')}
            onPress={() => setSheet('history')}
          />
        )
      }
      hero={open && <LineHeading onNavy line={open.line} book={open.book} />}
      footer={open && <StatusButton line={open.line} onEdit={setSheet} />}
    >
      <LineSections from={loadable} sheet={sheet} onSheet={setSheet} />
    </Screen>
  );
}

/** Keyed, so that nothing typed for one line is saved to the next. */
export function LineDetailScreen({ lineId }: { lineId: string }): ReactNode {
  return <LineScreen key={lineId} lineId={lineId} />;
}
