import type { ReactNode } from 'react';

import { Notice, Section } from '@/components/ui';
import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import type { Line } from '@domain/line';
import { offersInForce } from '@domain/line-fees';

import { KIND_ICONS } from '../kinds';
import { useStrings } from '../locales';

/** The offers in force on a line. Most lines have none, so it takes no room until there is one. */
export function LineOffers({ line }: { line: Line }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const offers = offersInForce(line, serverNow());
  if (offers.length === 0) return null;
  return (
    <Section title={t('active.title')}>
      {offers.map(({ terms: { id, kind, title }, since, endsAt }) => {
        const date = format.date(endsAt ?? since, 'date');
        const term = t(endsAt ? 'active.until' : 'active.since', { date });
        const caveat = t(kind === 'bundle' ? 'active.needsService' : 'active.needsTariff');
        return (
          <Notice
            key={id}
            tone="success"
            icon={KIND_ICONS[kind]}
            title={format.pick(title)}
            text={`${term} ${caveat}`}
          />
        );
      })}
    </Section>
  );
}
