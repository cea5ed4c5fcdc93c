import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Service, Tariff } from '@domain/catalogue';

import { useFee } from '../use-fee';

/** What a tariff or service gives and costs, under its name. */
export function Terms({ entry, note }: { entry: Tariff | Service; note?: string }): ReactNode {
  const format = useFormat();
  const fee = useFee();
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
