import { callDatabase } from '../_shared/database.ts';
import type { Bilingual } from '../_shared/domain/language.ts';
import { wordNotice } from '../_shared/domain/notification-wording.ts';
import { noticeSchema } from '../_shared/domain/notification.ts';
import type { Letter } from '../_shared/mail/letter.ts';
import { type Recipient, type SendMail, withMailServer } from '../_shared/mail/send.ts';

// A hosted function has two seconds of CPU, and the next tick comes in a minute.
const MAILS_A_LEASE = 10;
const LEASES_A_TICK = 20;
const BUDGET_MS = 20_000;

const OPEN: Bilingual = { en: 'Open in Liniya', uk: 'Відкрити в Liniya' };
const OPTING_OUT: Bilingual = {
  en: 'You can turn these e-mails off in Settings.',
  uk: 'Ці листи можна вимкнути в налаштуваннях.',
};

interface LeasedMail extends Recipient {
  id: number;
  notice: unknown;
  path: string;
}

function letterOf({ notice, path, language }: LeasedMail): Letter {
  const { title, lines } = wordNotice(noticeSchema.parse(notice), language);
  return {
    subject: title,
    paragraphs: lines,
    link: { label: OPEN[language], path },
    footnote: OPTING_OUT[language],
  };
}

async function deliver(mail: LeasedMail, send: SendMail): Promise<void> {
  let failure: string | null = null;
  try {
    await send(mail, letterOf(mail));
  } catch (error) {
    failure = String(error);
    console.error(`Notification ${mail.id} was not mailed: ${failure}`);
  }
  await callDatabase('finish_mail', { p_id: mail.id, p_error: failure });
}

/** Mails the notifications that are due. What does not fit into this tick waits for the next. */
export function drainOutbox(): Promise<void> {
  const deadline = Date.now() + BUDGET_MS;
  return withMailServer(async (send) => {
    for (let lease = 0; lease < LEASES_A_TICK && Date.now() < deadline; lease++) {
      const { mails, more } = await callDatabase<{ mails: LeasedMail[]; more: boolean }>(
        'lease_mail',
        { p_limit: MAILS_A_LEASE },
      );
      await Promise.all(mails.map((mail) => deliver(mail, send)));
      if (!more) return;
    }
  });
}
