import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useLines } from '@/features/lines';
import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import type { Catalogue, Service, Tariff } from '@domain/catalogue';
import { offerOn } from '@domain/line-fees';

import { type Edit, type Proposal, reachedLineIds } from '../edit';
import { useStrings } from '../locales';

/** What a line does not have once the edit is made. */
function givenUpBy(edit: Edit, { tariffs, services }: Catalogue): (Tariff | Service)[] {
  if (edit.type === 'tariff') return tariffs.filter(({ id }) => id !== edit.tariffId);
  if (edit.type === 'service') return services.filter(({ id }) => edit.services[id] === false);
  return [];
}

interface EndedOffersProps {
  proposal: Proposal;
  catalogue: Catalogue;
}

/** Warns of each offer that a change would end, since a line cannot take one twice. */
export function EndedOffers({ proposal, catalogue }: EndedOffersProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const book = useLines().data;
  const now = serverNow();
  const givenUp = givenUpBy(proposal.edit, catalogue);
  const ended = reachedLineIds(proposal)
    .flatMap((id) => book?.byId.get(id) ?? [])
    .flatMap((line) => givenUp.flatMap((entry) => offerOn(entry, line, now) ?? []));
  const counts = countBy(ended, ({ terms }) => format.pick(terms.title));

  return Object.entries(counts).map(([title, count]) => (
    <Notice
      key={title}
      tone="warning"
      title={t(proposal.lineIds.length > 1 ? 'endsOffer.among' : 'endsOffer.title', {
        title,
        count,
      })}
      text={t('endsOffer.forGood')}
    />
  ));
}
