import { zodResolver } from '@hookform/resolvers/zod';
import CardSim from 'lucide-react-native/icons/card-sim';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { RadioCard } from '@/components/form';
import { ConfirmSheet, OfflineNotice } from '@/components/status';
import { Button, Column, Divided, Fact, Notice } from '@/components/ui';
import { LineStep } from '@/features/lines';
import { useOnline, useWrite } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { type EsimActivation, esimRequestSchema, formatEid } from '@domain/esim';
import { type Line, simTypeSchema } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { createEsim } from '../api';
import { eidDrafts } from '../eid-drafts';
import { useStrings } from '../locales';
import { CheckDigitsWarning, EidField } from './EidField';

const formSchema = esimRequestSchema.pick({ eid: true });
const PURPOSE_ICONS = { physical: CardSim, esim: TabletSmartphone };

interface OrderProps {
  line: Line;
  previous: EsimActivation | null;
}

function ConfirmOrder({
  line,
  previous,
  eid,
  onClose,
}: OrderProps & { eid: string; onClose: () => void }): ReactNode {
  const t = useStrings();
  const task = useWrite(createEsim, onClose);
  return (
    <ConfirmSheet
      title={t('confirm.title')}
      subtitle={line.label ?? undefined}
      confirmLabel={t('confirm.action')}
      task={task}
      onConfirm={() => task.run({ lineId: line.id, eid })}
      onClose={onClose}
    >
      <Divided>
        <Fact name={t('number')} value={formatPhone(line.msisdn)} />
        <Fact name={t('eid.label')} value={formatEid(eid)} />
      </Divided>
      <CheckDigitsWarning eid={eid} />
      <Notice tone="warning" text={t('oldSimStops')} />
      {previous?.state === 'ready' && <Notice text={t('confirm.voids')} />}
    </ConfirmSheet>
  );
}

export function OrderStep({
  onCancel,
  ...order
}: OrderProps & { onCancel: () => void }): ReactNode {
  const { line, previous } = order;
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  const [eid, setEid] = useState<string>();
  // Each order makes a new activation, which leaves its draft behind.
  const draftKey = previous?.id ?? line.id;
  // A code that went unused is most likely wanted again for the same device.
  const unusedEid = previous && previous.state !== 'installed' ? previous.eid : '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { eid: eidDrafts.get(draftKey) ?? unusedEid },
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => eidDrafts.set(draftKey, values.eid),
      }),
    [form, draftKey],
  );
  const submit = form.handleSubmit((values) => setEid(values.eid));

  const footer = (
    <>
      <OfflineNotice />
      <Button label={common('continue')} disabled={!online} onPress={submit} />
    </>
  );
  return (
    <LineStep
      line={line}
      title={t(`title.${line.simType}`)}
      onBack={previous ? onCancel : undefined}
      footer={footer}
    >
      <Column gap="sm" role="radiogroup" aria-label={t('purpose.label')}>
        {simTypeSchema.options.map((simType) => {
          const fits = simType === line.simType;
          return (
            <RadioCard
              key={simType}
              icon={PURPOSE_ICONS[simType]}
              title={t(`purpose.${simType}.title`)}
              subtitle={t(`purpose.${simType}.${fits ? 'hint' : 'whyNot'}`)}
              checked={fits}
              disabled={!fits}
              onChange={() => form.setFocus('eid')}
            />
          );
        })}
      </Column>
      <EidField control={form.control} onSubmit={submit} />
      <Notice tone="warning" text={t('oldSimStops')} />
      {eid && <ConfirmOrder {...order} eid={eid} onClose={() => setEid(undefined)} />}
    </LineStep>
  );
}
