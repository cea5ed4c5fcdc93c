import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell';
import { Button, Card, Row, Section, Text, Touchable } from '@/components/ui';
import { useCommonStrings } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';

import { useStrings } from '../locales';
import { FileFields } from './FileFields';
import { KeepFields } from './KeepFields';
import { Preview } from './Preview';
import { RequestHeading } from './RequestHeading';
import { ScopeFields } from './ScopeFields';
import { SubmitButton } from './SubmitButton';
import { TypeField } from './TypeField';
import type { ReportForm } from './use-report-form';

// The period comes last, where its totals and its error stand in sight of Submit.
const STEPS = ['type', 'format', 'period'] as const;
type Step = (typeof STEPS)[number];

function StepBar({ step, onStep }: { step: Step; onStep: (step: Step) => void }): ReactNode {
  const t = useStrings();
  return (
    <Row gap="xs" role="tablist" aria-label={t('form.steps')}>
      {STEPS.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === step}
          onPress={() => onStep(name)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= STEPS.indexOf(step) && styles.reached]} />
          <Text variant={name === step ? 'label' : 'caption'} color="navy" align="center">
            {t(name)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** The phone's form, a step at a time. */
export function Wizard({ form, firstStep }: { form: ReportForm; firstStep: Step }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { control } = form;
  const [step, setStep] = useState(firstStep);
  const previous = STEPS[STEPS.indexOf(step) - 1];
  const next = STEPS[STEPS.indexOf(step) + 1];

  useFocusEffect(
    useCallback(() => {
      if (!previous || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(previous);
        return true;
      });
      return () => listener.remove();
    }, [previous]),
  );

  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={t('new')}
      back="/reports"
      onBack={previous && (() => setStep(previous))}
      width="form"
      footer={
        next ? (
          <Button label={common('continue')} onPress={() => setStep(next)} />
        ) : (
          <SubmitButton {...form} />
        )
      }
    >
      <StepBar step={step} onStep={setStep} />
      {step === 'type' && (
        <Section title={t('form.whichType')}>
          <TypeField control={control} />
        </Section>
      )}
      {step === 'format' && (
        <>
          <Section title={t('form.whichFile')}>
            <FileFields control={control} />
          </Section>
          <Card>
            <RequestHeading {...form} />
          </Card>
        </>
      )}
      {step === 'period' && (
        <>
          <Section title={t('form.scope')}>
            <ScopeFields control={control} />
            <KeepFields control={control} />
          </Section>
          <Preview {...form} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', gap: space.xs },
  bar: { height: space.sm, borderRadius: radius.input, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accent },
});
