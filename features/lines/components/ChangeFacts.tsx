import type { ReactNode } from 'react';

import { Column, Text } from '@/components/ui';
import { useCatalogue } from '@/features/catalogue';
import { useLanguage } from '@/lib/i18n';
import { wordChange } from '@domain/change-wording';
import type { LineFacts } from '@domain/line-facts';

/** What a change does, a fact a line: "Tariff: Business Start → Business Pro". */
export function ChangeFacts(change: { before: LineFacts; after: LineFacts }): ReactNode {
  const language = useLanguage();
  const catalogue = useCatalogue().data;
  if (!catalogue) return null;
  return (
    <Column gap="xs">
      {wordChange(change, catalogue, language).map(({ name, before, after }) => (
        <Text key={name} color="muted">
          {name}: {before && `${before} → `}
          <Text weight="medium">{after}</Text>
        </Text>
      ))}
    </Column>
  );
}
