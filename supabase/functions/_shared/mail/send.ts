import nodemailer from 'nodemailer';

import type { Language } from '../domain/language.ts';
import { requiredSetting } from '../settings.ts';
import { type Letter, renderLetter } from './letter.ts';

const TIMEOUT_MS = 10_000;
const OPTIONS = {
  pool: true,
  maxConnections: 3,
  // Retrying is the caller's business: a connection may drop after the server took the mail.
  maxRequeues: 0,
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS,
};

export interface Recipient {
  email: string;
  language: Language;
}

export type SendMail = (recipient: Recipient, letter: Letter) => Promise<void>;

function openTransport() {
  const server = new URL(requiredSetting('SMTP_URL'));
  for (const [name, value] of Object.entries(OPTIONS)) server.searchParams.set(name, String(value));
  return nodemailer.createTransport(server.href);
}

/** Connects and logs in, and sends nothing. */
export async function verifyMailServer(): Promise<void> {
  const transport = openTransport();
  await transport.verify().finally(() => transport.close());
}

/** Sends any number of mails over a few connections, which close when `work` ends. */
export async function withMailServer(work: (send: SendMail) => Promise<void>): Promise<void> {
  const from = requiredSetting('MAIL_FROM');
  const transport = openTransport();
  try {
    await work(async ({ email, language }, letter) => {
      await transport.sendMail({ from, to: email, ...renderLetter(letter, language) });
    });
  } finally {
    transport.close();
  }
}

/** Sends at once, and throws if it cannot. What may wait goes through the outbox instead. */
export const sendMail: SendMail = (recipient, letter) =>
  withMailServer((send) => send(recipient, letter));
