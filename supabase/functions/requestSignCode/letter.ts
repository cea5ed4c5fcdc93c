import type { DocumentSummary } from '../_shared/domain/document.ts';
import type { Language } from '../_shared/domain/language.ts';
import type { Letter } from '../_shared/mail/letter.ts';

export const SIGN_CODE_LETTERS: Record<Language, (document: DocumentSummary) => Letter> = {
  en: ({ title, companyName }) => ({
    subject: 'Your code for signing a document',
    paragraphs: [
      `Enter this code in Liniya to sign “${title}” for ${companyName}. It works for 5 minutes, and for this document only.`,
      'Tell it to nobody, not even to the operator’s staff. If you did not ask for it, let your manager know.',
    ],
  }),
  uk: ({ title, companyName }) => ({
    subject: 'Код для підписання документа',
    paragraphs: [
      `Введіть цей код у Liniya, щоб підписати документ «${title}» від імені ${companyName}. Код діє 5 хвилин і лише для цього документа.`,
      'Нікому його не повідомляйте, навіть працівникам оператора. Якщо ви не запитували код, повідомте свого менеджера.',
    ],
  }),
};
