import { z } from 'zod';

import { InputError } from './errors';

export function setting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new InputError(`Set ${name} in the environment or in .env.`);
  return value;
}

export function addressSetting(name: string): string {
  const address = setting(name);
  if (z.url({ protocol: /^https?$/ }).safeParse(address).success) return address;
  throw new InputError(`${name} must be an address that starts with https://.`);
}

export const projectUrl = (): string => addressSetting('EXPO_PUBLIC_SUPABASE_URL');
