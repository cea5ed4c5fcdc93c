import xor from 'lodash/xor';
import { type ReactNode, useEffect, useState } from 'react';

import { CheckRow, type FieldProps, SearchField, SelectButton } from '@/components/form';
import { Loaded } from '@/components/status';
import { Button, Divided, Sheet, Text } from '@/components/ui';
import { lineFullName, lineName, searchLines, useLines } from '@/features/lines';
import { useCommonStrings } from '@/lib/i18n';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';

const MAX_MATCHES = 30;

type LinesFieldProps = FieldProps<string[]> & { label: string };

function LineChoices({
  lines,
  value,
  onChange,
}: { lines: Line[] } & Omit<FieldProps<string[]>, 'error'>): ReactNode {
  const t = useStrings();
  const [search, setSearch] = useState('');
  // What was ticked before this search comes first. A row never moves under the finger.
  const [pinned, setPinned] = useState(value);
  const found = searchLines(lines, search);
  const others = found.filter(({ id }) => !pinned.includes(id));
  const rows = [...found.filter(({ id }) => pinned.includes(id)), ...others.slice(0, MAX_MATCHES)];

  return (
    <>
      <SearchField
        label={t('lines.search')}
        value={search}
        onChangeText={(text) => {
          setSearch(text);
          setPinned(value);
        }}
      />
      <Divided>
        {rows.map((line) => (
          <CheckRow
            key={line.id}
            title={lineName(line)}
            subtitle={line.label ? formatPhone(line.msisdn) : undefined}
            checked={value.includes(line.id)}
            onChange={() => onChange(xor(value, [line.id]))}
          />
        ))}
      </Divided>
      {(found.length === 0 || found.length > rows.length) && (
        <Text color="muted" align="center">
          {t(found.length === 0 ? 'lines.none' : 'lines.more', {
            more: found.length - rows.length,
          })}
        </Text>
      )}
    </>
  );
}

export function LinesField({ label, error, value, onChange }: LinesFieldProps): ReactNode {
  const common = useCommonStrings();
  const book = useLines();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = value.flatMap((id) => book.data?.byId.get(id) ?? []);
  const chosenIds = chosen.map(({ id }) => id);
  const count = common('numbers', { count: chosen.length });

  // A draft can name a line that has since been closed, and the server would refuse it.
  const hasClosedLine = book.data?.complete && chosenIds.length < value.length;
  useEffect(() => {
    if (hasClosedLine) onChange(chosenIds);
  });

  return (
    <>
      <SelectButton
        label={label}
        error={error}
        text={chosen.length > 1 ? count : chosen.map(lineFullName)[0]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          fullHeight
          title={label}
          subtitle={count}
          footer={<Button label={common('done')} onPress={close} />}
          onClose={close}
        >
          <Loaded from={book}>
            {({ all }) => <LineChoices lines={all} value={chosenIds} onChange={onChange} />}
          </Loaded>
        </Sheet>
      )}
    </>
  );
}
