import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormField } from '@/components/form';
import { Notice, Panel, Section, Text } from '@/components/ui';
import { EID_LENGTH, eidSchema, hasValidCheckDigits } from '@domain/esim';

import { useStrings } from '../locales';

export function CheckDigitsWarning({ eid }: { eid: string }): ReactNode {
  const t = useStrings();
  return !hasValidCheckDigits(eid) && <Notice tone="warning" text={t('eid.doubtful')} />;
}

interface EidFieldProps {
  control: Control<{ eid: string }, unknown, { eid: string }>;
  onSubmit: () => void;
}

export function EidField({ control, onSubmit }: EidFieldProps): ReactNode {
  const t = useStrings();
  const typed = useWatch({ control, name: 'eid' });
  const eid = eidSchema.safeParse(typed).data;
  const count = (
    <Text variant="label" color={eid ? 'success' : 'muted'}>
      {t('eid.digits', { typed: typed.replace(/\D/g, '').length, total: EID_LENGTH })}
    </Text>
  );
  return (
    <Section title={t('device')} action={count}>
      <FormField
        control={control}
        name="eid"
        label={t('eid.label')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={onSubmit}
      />
      {eid && <CheckDigitsWarning eid={eid} />}
      <Panel gap="xs">
        <Text variant="strong" color="navy">
          {t('eid.where')}
        </Text>
        {(['dial', 'iphone', 'android'] as const).map((way) => (
          <Text key={way} variant="caption" color="muted">
            {t(`eid.${way}`)}
          </Text>
        ))}
      </Panel>
    </Section>
  );
}
