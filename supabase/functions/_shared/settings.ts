export function requiredSetting(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`The function secret ${name} is not set`);
  return value;
}

/** The older settings hold the legacy keys, which stop working once a project turns them off. */
function projectKey(setting: string, olderSetting: string): string {
  const keys = JSON.parse(Deno.env.get(setting) ?? '{}') as { default?: string };
  return keys.default ?? requiredSetting(olderSetting);
}

export const publishableKey = (): string =>
  projectKey('SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY');

export const secretKey = (): string =>
  projectKey('SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY');
