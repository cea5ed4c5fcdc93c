// Expo inlines only literal process.env.EXPO_PUBLIC_* references.
const required = {
  EXPO_PUBLIC_SUPABASE_URL:
    process.env.EXPO_PUBLIC_SUPABASE_URL?.trim().match(/^https?:\/\/\S+$/)?.[0],
  EXPO_PUBLIC_SUPABASE_ANON_KEY: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim(),
};

export const missingSettings = Object.entries(required).flatMap(([name, value]) =>
  value ? [] : name,
);

export const settings = {
  supabaseUrl: required.EXPO_PUBLIC_SUPABASE_URL ?? '',
  supabaseKey: required.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '',
  defaultLanguage: process.env.EXPO_PUBLIC_DEFAULT_LANGUAGE,
  supportHours: {
    en: process.env.EXPO_PUBLIC_SUPPORT_HOURS_EN?.trim() || undefined,
    uk: process.env.EXPO_PUBLIC_SUPPORT_HOURS_UK?.trim() || undefined,
  },
};
