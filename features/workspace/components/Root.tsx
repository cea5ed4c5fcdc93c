import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';

import { SectionStack, ToastHost } from '@/components/shell';
import { SessionProvider } from '@/context/session';
import { PageMemory } from '@/features/auth';
import { restoreLanguage } from '@/lib/i18n';
import { FONT_FILES } from '@/lib/platform/fonts';
import { keepInstalled } from '@/lib/platform/installation';
import { missingSettings } from '@/lib/settings';

import { SetupScreen } from '../screens/SetupScreen';

void preventAutoHideAsync();

function App(): ReactNode {
  if (missingSettings.length > 0) return <SetupScreen />;
  return (
    <SessionProvider>
      <SectionStack />
      <ToastHost />
    </SessionProvider>
  );
}

export function Root(): ReactNode {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // The system font is better than no app.
    void Promise.allSettled([loadAsync(FONT_FILES), restoreLanguage()]).then(() => {
      setReady(true);
      hide();
      keepInstalled();
    });
  }, []);

  return (
    <>
      <StatusBar style="light" />
      <PageMemory />
      {ready && <App />}
    </>
  );
}
