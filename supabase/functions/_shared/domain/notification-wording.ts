import { formatAccountNumber } from './account.ts';
import { CHANGE_NAMES } from './change-wording.ts';
import { formatKyiv } from './kyiv-time.ts';
import type { Bilingual, Language } from './language.ts';
import { formatCount, formatMoney } from './money.ts';
import type { Notice } from './notification.ts';
import { formatPhone } from './phone.ts';
import { REPORT_NAMES } from './report-wording.ts';
import { REQUEST_STATUS_NAMES, REQUEST_TYPE_NAMES } from './request.ts';

const WORDS = {
  numberSign: { en: 'No.', uk: '№' },
  done: { en: 'done', uk: 'виконано' },
  partlyDone: { en: 'partly done', uk: 'виконано частково' },
  failed: { en: 'failed', uk: 'не виконано' },
  changed: { en: 'Numbers changed', uk: 'Змінено номерів' },
  unchanged: { en: 'Numbers not changed', uk: 'Не змінено номерів' },
  limitReached: { en: 'Monthly limit reached', uk: 'Місячний ліміт вичерпано' },
  limitNear: { en: 'Monthly limit almost reached', uk: 'Місячний ліміт майже вичерпано' },
  atLimit: { en: 'Numbers at their limit', uk: 'Номерів із вичерпаним лімітом' },
  nearLimit: { en: 'Numbers near their limit', uk: 'Номерів, близьких до ліміту' },
  spent: { en: 'Spent', uk: 'Витрачено' },
  of: { en: 'of', uk: 'із' },
  lowBalance: { en: 'Low balance on account', uk: 'Низький баланс на рахунку' },
  balance: { en: 'Balance', uk: 'Баланс' },
  threshold: { en: 'Warning level', uk: 'Поріг попередження' },
  reportReady: { en: 'Your report is ready', uk: 'Звіт готовий' },
  reportFailed: { en: 'A report could not be built', uk: 'Не вдалося сформувати звіт' },
  requestUpdate: { en: 'Request update', uk: 'Оновлення заявки' },
  documentToSign: { en: 'A document to sign', uk: 'Документ на підпис' },
  chatReply: { en: 'Support has replied', uk: 'Відповідь від підтримки' },
  image: { en: 'Image', uk: 'Зображення' },
} satisfies Record<string, Bilingual>;

export interface WordedNotice {
  /** Also a mail's subject, so it holds nothing that a person typed. */
  title: string;
  lines: string[];
  tone: 'success' | 'warning' | 'danger' | 'neutral';
}

const present = (...texts: (string | null | false)[]): string[] =>
  texts.filter((text): text is string => Boolean(text));

const lineName = ({ label, msisdn }: { label: string | null; msisdn: string }): string[] =>
  present(label, formatPhone(msisdn));

/** Plain text, for the list in the app and for mail alike. */
export function wordNotice({ kind, details }: Notice, language: Language): WordedNotice {
  const say = (word: keyof typeof WORDS): string => WORDS[word][language];
  const money = (amount: number): string => formatMoney(amount, language);
  const tally = (word: keyof typeof WORDS, count: number): string | false =>
    count > 0 && `${say(word)}: ${formatCount(count, language)}`;

  switch (kind) {
    case 'changeSettled': {
      const { type, done, failed, error, line } = details;
      const outcome = failed === 0 ? 'done' : done === 0 ? 'failed' : 'partlyDone';
      return {
        title: `${CHANGE_NAMES[type][language]}: ${say(outcome)}`,
        lines: line
          ? present(...lineName(line), error)
          : present(tally('changed', done), tally('unchanged', failed), error),
        tone: failed === 0 ? 'success' : 'danger',
      };
    }
    case 'limitsCrossed': {
      const { reached, near, line } = details;
      return {
        title: say(reached > 0 ? 'limitReached' : 'limitNear'),
        lines: line
          ? [
              ...lineName(line),
              `${say('spent')} ${money(line.spend)} ${say('of')} ${money(line.monthlyLimit)}`,
            ]
          : present(tally('atLimit', reached), tally('nearLimit', near)),
        tone: 'warning',
      };
    }
    case 'lowBalance':
      return {
        title: `${say(kind)} ${formatAccountNumber(details.accountNumber)}`,
        lines: [
          `${say('balance')}: ${money(details.balance)}`,
          `${say('threshold')}: ${money(details.threshold)}`,
        ],
        tone: 'warning',
      };
    case 'reportReady':
    case 'reportFailed': {
      const days = [...new Set([details.periodFrom, details.periodTo])];
      return {
        title: say(kind),
        lines: [
          REPORT_NAMES[details.type][language],
          days.map((day) => formatKyiv(day, 'numericDate', language)).join(' – '),
        ],
        tone: kind === 'reportReady' ? 'success' : 'danger',
      };
    }
    case 'requestUpdate':
      return {
        title: `${say(kind)}: ${REQUEST_STATUS_NAMES[details.status][language].toLowerCase()}`,
        lines: present(
          `${REQUEST_TYPE_NAMES[details.type][language]}, ${say('numberSign')} ${details.number}`,
          details.comment,
        ),
        tone: 'neutral',
      };
    case 'documentToSign':
      return { title: say(kind), lines: [details.title], tone: 'neutral' };
    case 'chatReply':
      return { title: say(kind), lines: [details.text || say('image')], tone: 'neutral' };
  }
}
