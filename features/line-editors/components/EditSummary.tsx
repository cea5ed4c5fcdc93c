import type { ReactNode } from 'react';

import { Badge, Divided, Fact, ListRow } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Catalogue } from '@domain/catalogue';
import { wordChange } from '@domain/change-wording';
import type { Line } from '@domain/line';
import type { LineFacts } from '@domain/line-facts';

import type { Edit } from '../edit';
import { useStrings } from '../locales';
import { useFee } from '../use-fee';

interface EditSummaryProps {
  edit: Edit;
  catalogue: Catalogue;
  line?: Line;
}

/** What an edit asks for, with the fee of whatever has one. */
export function EditSummary({ edit, catalogue, line }: EditSummaryProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const fee = useFee(line);

  function tariffRow(id: string | undefined, role: 'current' | 'new'): ReactNode {
    const tariff = catalogue.tariffs.find((it) => it.id === id);
    if (!tariff) return null;
    return (
      <ListRow
        key={role}
        title={format.pick(tariff.name)}
        subtitle={fee(tariff)}
        value={<Badge label={t(`tariff.${role}`)} tone={role === 'new' ? 'success' : 'neutral'} />}
      />
    );
  }

  function toggleRows(type: 'service' | 'block', toggles: Record<string, boolean>): ReactNode {
    return catalogue.services
      .filter((service) => Object.hasOwn(toggles, service.id))
      .map((service) => (
        <ListRow
          key={service.id}
          title={format.pick(service.name)}
          subtitle={(type === 'service' || service.fee > 0) && fee(service)}
          value={
            <Badge tone="neutral" label={t(`${type}.${toggles[service.id] ? 'on' : 'off'}`)} />
          }
        />
      ));
  }

  function factRows(after: LineFacts): ReactNode {
    return wordChange({ before: {}, after }, catalogue, format.language).map((fact) => (
      <Fact key={fact.name} name={fact.name} value={fact.after} />
    ));
  }

  function rows(): ReactNode {
    switch (edit.type) {
      case 'tariff':
        return [tariffRow(line?.tariffId, 'current'), tariffRow(edit.tariffId, 'new')];
      case 'service':
      case 'block':
        return toggleRows(edit.type, edit.services);
      case 'forwarding':
        return factRows({ forwarding: edit.forwarding });
      case 'suspend':
        return factRows({ status: 'suspended', reason: edit.reason });
      case 'resume':
        return factRows({ status: 'active' });
      case 'offer':
        return factRows({ offer: { id: edit.offerId, title: edit.title } });
      case 'notes':
        return factRows(edit.notes);
    }
  }

  return <Divided>{rows()}</Divided>;
}
