import { readFile } from 'node:fs/promises';

import once from 'lodash/once';

import { waitFor } from '../wait-for';
import { localProject, supabaseCommand } from './project';

export interface SignInMail {
  to: string;
  code: string;
  tokenHash: string;
}

const logFile = once(() => /^Log.*: (.+)$/m.exec(supabaseCommand('status'))?.[1] ?? '');

function readMail(to: string, body: string): SignInMail[] {
  const code = /\b\d{6}\b/.exec(body)?.[0];
  const tokenHash = /token(?:_hash)?=(\w+)/.exec(body)?.[1];
  return code && tokenHash ? [{ to, code, tokenHash }] : [];
}

async function fromLog(): Promise<SignInMail[]> {
  const log = await readFile(logFile(), 'utf8');
  return [...log.matchAll(/^To: (\S+)\n((?:.*\n){5})/gm)].flatMap(([, to = '', body = '']) =>
    readMail(to, body),
  );
}

async function fromMailpit(url: string): Promise<SignInMail[]> {
  const get = async <Body>(path: string): Promise<Body> =>
    (await (await fetch(`${url}/api/v1/${path}`)).json()) as Body;
  const { messages } = await get<{ messages: { ID: string }[] }>('messages');
  const mails = await Promise.all(
    messages
      .reverse()
      .map(({ ID }) => get<{ To: { Address: string }[]; Text: string }>(`message/${ID}`)),
  );
  return mails.flatMap((mail) => readMail(mail.To[0]?.Address ?? '', mail.Text));
}

/** What the local Auth has mailed, oldest first. */
export function signInMails(): Promise<SignInMail[]> {
  const { mailpitUrl } = localProject();
  return mailpitUrl ? fromMailpit(mailpitUrl) : fromLog();
}

/** The mail that `ask` makes Auth send to `email`. */
export async function catchSignInMail(email: string, ask: () => unknown): Promise<SignInMail> {
  const latest = async (): Promise<SignInMail | undefined> =>
    (await signInMails()).findLast((mail) => mail.to === email);
  const earlier = await latest();
  await ask();
  return waitFor(`a sign-in mail to ${email}`, async () => {
    const mail = await latest();
    return mail?.tokenHash !== earlier?.tokenHash && mail;
  });
}
