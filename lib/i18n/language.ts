import '../platform/polyfills';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

import { type Language, languageSchema } from '@domain/language';

import { keepStored, readStored } from '../data/cache';
import { settings } from '../settings';

const STORAGE_KEY = 'liniya.language';

const asLanguage = (code: unknown): Language | undefined => languageSchema.safeParse(code).data;

const firstLanguage = [settings.defaultLanguage, ...getLocales().map((it) => it.languageCode)]
  .map(asLanguage)
  .find(Boolean);

export const i18n = createInstance();
void i18n.init({
  lng: firstLanguage ?? 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_, namespace, key) => console.error(`No translation for ${namespace}:${key}`),
});

function getLanguage(): Language {
  return i18n.language as Language;
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

export async function restoreLanguage(): Promise<void> {
  const chosen = await readStored(STORAGE_KEY, languageSchema);
  if (chosen) await i18n.changeLanguage(chosen);
}

export function chooseLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  void keepStored(STORAGE_KEY, language);
}
