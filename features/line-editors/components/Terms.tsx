import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Service, Tariff } from '@domain/catalogue';
import type { Line } from '@domain/line';

import { useFee } from '../use-fee';

interface TermsProps {
  entry: Tariff | Service;
  line: Line | undefined;
  note?: string;
}

/** What a tariff or service gives and costs, under its name. */
export function Terms({ entry, line, note }: TermsProps): ReactNode {
  const format = useFormat();
  const fee = useFee(line);
  return (
    <>
      {entry.description && (
        <Text variant="caption" color="muted">
          {format.pick(entry.description)}
        </Text>
      )}
      <Text variant="label">{[fee(entry), note].filter(Boolean).join(' · ')}</Text>
    </>
  );
}
