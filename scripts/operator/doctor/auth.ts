import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { NOT_REGISTERED_MESSAGE } from '@domain/profile';

import { projectUrl, setting } from '../settings';
import { probe } from './probe';

const KEY_SETTING = 'EXPO_PUBLIC_SUPABASE_ANON_KEY';

const authSettingsSchema = z.object({ external: z.record(z.string(), z.unknown()) });

export async function checkSignInMethods(): Promise<string[]> {
  const response = await probe(new URL('/auth/v1/settings', projectUrl()), {
    headers: { apikey: setting(KEY_SETTING) },
  });
  const { data } = authSettingsSchema.safeParse(await response.json().catch(() => null));
  if (!data) {
    return [`Auth answered HTTP ${response.status}. Set ${KEY_SETTING} to the publishable key.`];
  }
  return Object.entries(data.external).flatMap(([method, isOn]) => {
    if (method === 'email') return isOn ? [] : 'Sign-in by e-mail is off. Turn it on.';
    return isOn ? `The sign-in method "${method}" is on. Turn it off.` : [];
  });
}

/** Auth does not say which hooks it calls, so this tries what the hook is there to refuse. */
export async function checkHook(): Promise<string[]> {
  const email = `doctor-${randomUUID().slice(0, 8)}@liniya.invalid`;
  // Loaded here, or every command would print the SDK's warning about Node 20.
  const { createNodeClient } = await import('../sdk');
  const { auth } = createNodeClient(projectUrl(), setting(KEY_SETTING));
  const { error } = await auth.signUp({ email, password: `Aa1!${randomUUID()}` });
  if (error?.message === NOT_REGISTERED_MESSAGE || error?.code === 'signup_disabled') return [];
  const advice = 'Point the Before User Created hook at the beforeUserCreated function';
  return [
    error
      ? `A stranger's sign-up gave "${error.message}". ${advice}, with the secret in BEFORE_USER_CREATED_SECRET.`
      : `A stranger can sign up, though with no access. ${advice}, and delete the user ${email}.`,
  ];
}
