import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/form';
import { Button, ChipStrip, Row } from '@/components/ui';
import { CompanyChip } from '@/features/companies';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import {
  OPEN_STATUSES,
  REQUEST_STATUS_NAMES,
  REQUEST_TYPE_NAMES,
  requestStatusSchema,
  type RequestType,
  requestTypeSchema,
} from '@domain/request';

import { RequestBrowser } from '../components/RequestBrowser';
import { RequestDetail } from '../components/RequestDetail';
import { useStrings } from '../locales';

const select = (request: string | undefined): void => router.setParams({ request });

/** The requests of a manager's companies, in the back office's queue. */
export function RequestsTab(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const { request } = useLocalSearchParams<{ request?: string }>();
  const [statuses, setStatuses] = useState(OPEN_STATUSES);
  const [types, setTypes] = useState<RequestType[]>([]);
  const [companyIds, setCompanyIds] = useState<string[]>([]);

  if (request && !wide) {
    return (
      <>
        <Row>
          <Button
            small
            variant="outline"
            icon={ChevronLeft}
            label={t('queue.back')}
            onPress={() => select(undefined)}
          />
        </Row>
        <RequestDetail id={request} />
      </>
    );
  }

  return (
    <>
      <ChipStrip>
        <FilterChip
          label={t('status')}
          options={requestStatusSchema.options.map((value) => ({
            value,
            label: format.pick(REQUEST_STATUS_NAMES[value]),
          }))}
          values={statuses}
          onChange={setStatuses}
        />
        <FilterChip
          label={t('type')}
          options={requestTypeSchema.options.map((value) => ({
            value,
            label: format.pick(REQUEST_TYPE_NAMES[value]),
          }))}
          values={types}
          onChange={setTypes}
        />
        <CompanyChip values={companyIds} onChange={setCompanyIds} />
      </ChipStrip>
      <RequestBrowser
        filter={{ statuses, types, companyIds }}
        selectedId={request}
        onSelect={select}
        empty={{ title: t('queue.empty'), hint: t('queue.emptyHint') }}
      />
    </>
  );
}
