import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { SearchField } from '@/components/form';
import { Button, Chip, Divided, ListRow, Sheet, Text } from '@/components/ui';
import { lineName, searchLines, useLines } from '@/features/lines';
import { useCommonStrings } from '@/lib/i18n';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';

const MAX_SHOWN = 20;

function Matches({ lines, onPick }: { lines: Line[]; onPick: (id: string) => void }): ReactNode {
  const t = useStrings();
  const [search, setSearch] = useState('');
  const found = searchLines(lines, useDeferredValue(search));
  return (
    <>
      <SearchField label={t('filters.findNumber')} value={search} onChangeText={setSearch} />
      <Divided>
        {found.slice(0, MAX_SHOWN).map((line) => (
          <ListRow
            key={line.id}
            title={lineName(line)}
            subtitle={line.label && formatPhone(line.msisdn)}
            onPress={() => onPick(line.id)}
          />
        ))}
      </Divided>
      {found.length === 0 && <Text color="muted">{t('filters.noNumber')}</Text>}
      {found.length > MAX_SHOWN && (
        <Text variant="caption" color="muted">
          {t('filters.firstOf', { shown: MAX_SHOWN, count: found.length })}
        </Text>
      )}
    </>
  );
}

interface NumberChipProps {
  lineId: string | null;
  onChange: (lineId: string | null) => void;
}

export function NumberChip({ lineId, onChange }: NumberChipProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const lines = useLines().data;
  const [open, setOpen] = useState(false);
  const line = lines?.byId.get(lineId ?? '');
  const name = t('filters.number');

  function pick(id: string | null): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        label={line ? lineName(line) : name}
        aria-label={line ? `${name}: ${lineName(line)}` : name}
        icon={ChevronDown}
        selected={lineId !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          fullHeight
          title={name}
          onClose={() => setOpen(false)}
          footer={
            lineId && <Button variant="quiet" label={common('clear')} onPress={() => pick(null)} />
          }
        >
          <Matches lines={lines?.all ?? []} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
