import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useLanguage } from '../i18n';
import { describePage } from './page';

export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  const language = useLanguage();
  useEffect(() => {
    if (focused) describePage(title, language);
  }, [focused, title, language]);
}
