import '../error-strings';

import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';

import { SectionStack, ToastHost } from '@/components/shell';
import { MailLanguageSync, SessionProvider } from '@/context/session';
import { PageMemory } from '@/features/auth';
import { restoreLanguage } from '@/lib/i18n';
import { FONT_FILES } from '@/lib/platform/fonts';
import { keepInstalled } from '@/lib/platform/installation';
import { missingSettings } from '@/lib/settings';

import { OfflineCopySync } from './OfflineCopySync';
import { SetupScreen } from '../screens/SetupScreen';

void preventAutoHideAsync();

/** Only the screens wait for `isReady`. The session opens and its data loads in the meantime. */
function App({ isReady }: { isReady: boolean }): ReactNode {
  if (missingSettings.length > 0) return isReady && <SetupScreen />;
  return (
    <SessionProvider>
      <OfflineCopySync />
      {isReady && (
        <>
          <SectionStack />
          <ToastHost />
          <MailLanguageSync />
        </>
      )}
    </SessionProvider>
  );
}

export function Root(): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The system font is better than no app.
    void Promise.allSettled([loadAsync(FONT_FILES), restoreLanguage()]).then(() => {
      setIsReady(true);
      hide();
      keepInstalled();
    });
  }, []);

  return (
    <>
      <StatusBar style="light" />
      <PageMemory />
      <App isReady={isReady} />
    </>
  );
}
