import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { NavyScreen } from '@/components/shell';
import { TaskStatus } from '@/components/status';
import { Button } from '@/components/ui';
import { openSession, signOut } from '@/context/session';
import { useCommonStrings } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import type { Refusal } from '@domain/refusal';

import { useStrings } from '../locales';

/** Shown while the company profile loads. */
export function Opening({ error }: { error: Refusal | null }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const retry = (): void => void openSession();
  const waysOut = (
    <>
      <Button variant="accent" label={common('retry')} onPress={retry} />
      <Button variant="onNavy" label={t('signOut')} onPress={() => void signOut()} />
    </>
  );
  return (
    <NavyScreen title="Liniya" footer={error && waysOut}>
      {!error && <ActivityIndicator aria-label={common('loading')} color={colors.onNavy} />}
      <TaskStatus task={{ busy: !error, error, retry }} />
    </NavyScreen>
  );
}
