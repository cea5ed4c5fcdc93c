// Registers the common error strings.
import './locales';

import { useMemo } from 'react';

import { type DateStyle, formatKyiv, formatMoment, type Instant, kyivDay } from '@domain/kyiv-time';
import type { Bilingual, Language } from '@domain/language';
import {
  formatAmount,
  formatCount,
  formatMoney,
  type Kopecks,
  type MoneyOptions,
} from '@domain/money';
import type { Refusal } from '@domain/refusal';

import { i18n, useLanguage } from './language';
import { serverNow } from '../data/clock';

type CodedError = Pick<Refusal, 'code' | 'details'> | string;

export interface Format {
  language: Language;
  pick: (text: Bilingual) => string;
  money: (amount: Kopecks, options?: MoneyOptions) => string;
  /** Money without the currency, for a column that names it. */
  amount: (amount: Kopecks, options?: MoneyOptions) => string;
  count: (count: number) => string;
  bytes: (size: number) => string;
  date: (at: Instant, style: DateStyle) => string;
  moment: (at: Instant) => string;
  /** The time alone if it was today. */
  recent: (at: Instant) => string;
  /** 14:05, or 23:14:05 from an hour up. */
  countdown: (seconds: number) => string;
  /** Words a refusal, or a code from a form's schema. */
  error: (error: CodedError) => string;
}

const SIZE_UNITS = { en: ['KB', 'MB', 'GB'], uk: ['КБ', 'МБ', 'ГБ'] };

function formatBytes(size: number, language: Language): string {
  const power = size >= 1024 ** 3 ? 3 : size >= 1024 ** 2 ? 2 : 1;
  const value = power === 1 ? Math.ceil(size / 1024) : Number((size / 1024 ** power).toFixed(1));
  return `${value.toLocaleString(language)}\u00A0${SIZE_UNITS[language][power - 1]}`;
}

function formatCountdown(seconds: number): string {
  const minutesAndSeconds = new Date(seconds * 1000).toISOString().slice(14, 19);
  return seconds < 3600 ? minutesAndSeconds : `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}

function wordError(error: CodedError): string {
  const { code, details } = typeof error === 'string' ? { code: error, details: {} } : error;
  return i18n.t([code, 'server_error'], { ns: 'errors', nsSeparator: false, replace: details });
}

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(
    () => ({
      language,
      pick: (text) => text[language],
      money: (amount, options) => formatMoney(amount, language, options),
      amount: (amount, options) => formatAmount(amount, language, options),
      count: (count) => formatCount(count, language),
      bytes: (size) => formatBytes(size, language),
      date: (at, style) => formatKyiv(at, style, language),
      moment: (at) => formatMoment(at, serverNow(), language),
      recent: (at) =>
        kyivDay(at) === kyivDay(serverNow())
          ? formatKyiv(at, 'time', language)
          : formatMoment(at, serverNow(), language),
      countdown: formatCountdown,
      error: wordError,
    }),
    [language],
  );
}
