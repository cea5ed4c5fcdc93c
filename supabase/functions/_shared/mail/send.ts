import nodemailer from 'nodemailer';

import type { Language } from '../domain/language.ts';
import { requiredSetting } from '../settings.ts';
import { type Letter, renderLetter } from './letter.ts';

const TIMEOUT_MS = '10000';

export interface Recipient {
  email: string;
  language: Language;
}

/** Sends at once, and throws if it cannot. What may wait goes through the outbox instead. */
export async function sendMail({ email, language }: Recipient, letter: Letter): Promise<void> {
  const server = new URL(requiredSetting('SMTP_URL'));
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    server.searchParams.set(limit, TIMEOUT_MS);
  }
  await nodemailer.createTransport(server.href).sendMail({
    from: requiredSetting('MAIL_FROM'),
    to: email,
    ...renderLetter(letter, language),
  });
}
