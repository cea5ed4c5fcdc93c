import groupBy from 'lodash/groupBy';

import { FUNCTION_SECRETS, type Health } from '@domain/operator/health';
import { refusalBodySchema } from '@domain/refusal';

import { projectUrl } from '../settings';
import { probe } from './probe';

const GATEWAY_ANSWERS: Record<number, string> = {
  401: 'Verify JWT is on. Deploy with config.toml: supabase functions deploy',
  404: 'Not deployed. Run: supabase functions deploy',
};

const SMTP_ADVICE: Record<string, string> = {
  EAUTH: 'Check the user and password in SMTP_URL, and percent-encode them.',
  ECONFIG: 'Correct SMTP_URL.',
};

/** Asked by nobody, a function that is running refuses in Liniya's own format and does nothing. */
async function faultOf(name: string): Promise<string | null> {
  const response = await probe(new URL(`/functions/v1/${name}`, projectUrl()), { method: 'POST' });
  if (refusalBodySchema.safeParse(await response.json().catch(() => null)).success) return null;
  return GATEWAY_ANSWERS[response.status] ?? `HTTP ${response.status}. Read the function's log.`;
}

export async function checkFunctions(names: string[]): Promise<string[]> {
  const answers = await Promise.all(
    names.map(async (name) => ({ name, fault: await faultOf(name) })),
  );
  const faulty = answers.filter((it) => it.fault);
  return Object.entries(groupBy(faulty, 'fault')).map(
    ([fault, group]) => `${group.map((it) => it.name).join(', ')}: ${fault}`,
  );
}

export function checkSecrets({ badSecrets }: Health): string[] {
  return badSecrets.map(
    (name) => `${name} is unset or malformed. Set it to ${FUNCTION_SECRETS[name].description}.`,
  );
}

export function checkSmtp({ smtpError }: Health): string[] {
  if (!smtpError) return [];
  const advice =
    SMTP_ADVICE[smtpError] ??
    'Check the host and port in SMTP_URL. Hosted functions cannot reach ports 25 and 587.';
  return [`The functions cannot log in to the mail server (${smtpError}). ${advice}`];
}
