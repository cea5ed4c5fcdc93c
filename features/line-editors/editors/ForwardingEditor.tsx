import { zodResolver } from '@hookform/resolvers/zod';
import range from 'lodash/range';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/form';
import { Button, ChipChoice, Column, Divided, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { CONDITION_NAMES } from '@domain/change-wording';
import { forwardingConditionSchema, NO_ANSWER_DELAY } from '@domain/forwarding';

import { EditorSheet, useEditor } from '../components/EditorSheet';
import { SettingRow } from '../components/SettingRow';
import {
  changesForwarding,
  type ForwardingFields,
  forwardingFields,
  forwardingFormSchema,
  shownConditions,
} from '../forwarding-form';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';

const DELAY_STEPS = range(NO_ANSWER_DELAY.min, NO_ANSWER_DELAY.max + 1, 5);

interface DelayChoiceProps {
  value: number;
  onChange: (seconds: number) => void;
}

function DelayChoice({ value, onChange }: DelayChoiceProps): ReactNode {
  const t = useStrings();
  // The operator may have set a delay between the steps.
  const [delays] = useState(() => [...new Set([...DELAY_STEPS, value])].sort((a, b) => a - b));
  return (
    <Column>
      <Text aria-hidden variant="label" color="navy">
        {t('forwarding.delay')}
      </Text>
      <ChipChoice
        label={t('forwarding.delay')}
        options={delays.map((it) => ({ value: it, label: String(it) }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

export function ForwardingEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const editor = useEditor('forwarding', props);
  // The line as it was shown, so that a colleague's change to another condition is not undone.
  const [line] = useState(props.line);
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(forwardingFormSchema(line)),
    defaultValues: forwardingFields(line),
  });
  const fields = useWatch({ control }) as ForwardingFields;
  const changed = changesForwarding(fields, line);
  const submit = changed
    ? () => void handleSubmit((forwarding) => editor.submit({ type: 'forwarding', forwarding }))()
    : undefined;

  function clearAll(): void {
    forwardingConditionSchema.options.forEach((it) => setValue(`${it}.setting`, 'off'));
  }

  return (
    <EditorSheet editor={editor} dirty={changed} onSubmit={submit}>
      <Divided>
        {shownConditions(fields).map((condition) => (
          <Column key={condition}>
            <SettingRow
              bulk={!line}
              title={format.pick(CONDITION_NAMES[condition])}
              value={fields[condition].setting}
              onChange={(setting) => setValue(`${condition}.setting`, setting)}
            />
            {fields[condition].setting === 'on' && (
              <Column gap="md" style={styles.rule}>
                <FormField
                  control={control}
                  name={`${condition}.target`}
                  label={t(`forwarding.targets.${condition}`)}
                  hint={condition === 'always' ? t('forwarding.othersKept') : undefined}
                  placeholder="0XX XXX XX XX"
                  icon={Phone}
                  inputMode="tel"
                  autoComplete="off"
                  onSubmitEditing={submit}
                />
                {condition === 'noAnswer' && (
                  <DelayChoice
                    value={fields.noAnswer.delaySec}
                    onChange={(seconds) => setValue('noAnswer.delaySec', seconds)}
                  />
                )}
              </Column>
            )}
          </Column>
        ))}
      </Divided>
      {Object.values(fields).some(({ setting }) => setting !== 'off') && (
        <Button small variant="outline" label={t('forwarding.clear')} onPress={clearAll} />
      )}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  rule: { paddingBottom: space.lg },
});
