import { htmlEscape } from 'escape-goat';

import type { Language } from '../domain/language.ts';
import { requiredSetting } from '../settings.ts';

/** What a mail says, as plain text. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  /** A one-time code, set large. */
  code?: string;
  /** A button that leads to an address in the app. */
  link?: { label: string; path: string };
  /** Small print under everything else. */
  footnote?: string;
}

const STYLES = {
  body: 'margin:0;padding:24px;background:#fafafa;color:#0f0f0f;font-family:Montserrat,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;border-radius:24px;overflow:hidden;background:#fefefe',
  brand: 'margin:0;padding:24px;background:#000e3d;color:#fefefe;font-size:20px;font-weight:700',
  heading: 'margin:0 0 16px;color:#000e3d;font-size:18px',
  paragraph: 'margin:0 0 16px;line-height:1.45;white-space:pre-line',
  code: 'margin:0 0 16px;color:#000e3d;font-size:32px;font-weight:700;letter-spacing:6px',
  footnote: 'margin:24px 0 0;color:#474747;font-size:12px',
  button:
    'display:inline-block;padding:14px 24px;border-radius:24px;background:#000e3d;color:#fefefe;font-weight:700;text-decoration:none',
};

export function renderLetter(
  { subject, paragraphs, code, link, footnote }: Letter,
  language: Language,
): { subject: string; text: string; html: string } {
  const url = link ? new URL(link.path, requiredSetting('APP_URL')).href : '';
  const parts = [
    htmlEscape`<h1 style="${STYLES.heading}">${subject}</h1>`,
    code && htmlEscape`<p style="${STYLES.code}">${code}</p>`,
    ...paragraphs.map((text) => htmlEscape`<p style="${STYLES.paragraph}">${text}</p>`),
    link && htmlEscape`<a href="${url}" style="${STYLES.button}">${link.label}</a>`,
    footnote && htmlEscape`<p style="${STYLES.footnote}">${footnote}</p>`,
  ];
  return {
    subject,
    text: [code, ...paragraphs, link && `${link.label}: ${url}`, footnote]
      .filter(Boolean)
      .join('\n\n'),
    html: `<!doctype html><html lang="${language}"><body style="${STYLES.body}">
      <div style="${STYLES.card}"><p style="${STYLES.brand}">Liniya</p>
      <div style="padding:24px">${parts.filter(Boolean).join('')}</div></div></body></html>`,
  };
}
