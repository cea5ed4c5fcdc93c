import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { BarAction } from '@/components/shell';
import { ImportAction } from '@/features/import';
import { ExportAction } from '@/features/reports';
import { useLayout } from '@/lib/layout';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';

interface HeaderActionsProps {
  /** The lines in view, in order. */
  lines: Line[];
  /** A phone's selection mode. A table needs none. */
  selecting: boolean;
  onSelecting: (selecting: boolean) => void;
}

export function HeaderActions({ lines, selecting, onSelecting }: HeaderActionsProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  return (
    <>
      <ImportAction />
      <ExportAction lines={lines} />
      {!wide && (
        <BarAction
          icon={selecting ? X : ListChecks}
          label={t(selecting ? 'select.stop' : 'select.start')}
          disabled={!selecting && lines.length === 0}
          onPress={() => onSelecting(!selecting)}
        />
      )}
    </>
  );
}
