import { formatKyiv } from '@domain/kyiv-time';

import { DEMO_COMPANIES, DEMO_STAFF, type DemoCompany } from './cast';
import type { Paper } from '../sample/paper';

type Terms = Pick<Paper, 'title' | 'clauses' | 'table'> & { company: DemoCompany };

const { large, small } = DEMO_COMPANIES;

export const DEMO_PAPERS: (Terms & { daysToSign: number; signed?: boolean })[] = [
  {
    company: large,
    title: 'Annex 2. Service levels',
    daysToSign: 14,
    signed: true,
    clauses: [
      'The Operator assigns the Subscriber a personal manager, who works its requests on business days from 09:00 to 18:00 Kyiv time.',
      'Requests are answered and completed within the times below. Time spent waiting for the Subscriber’s information is not counted.',
    ],
    table: [
      ['Request', 'First answer', 'Completed within'],
      ['SIM replacement', '1 hour', '1 business day'],
      ['New numbers', '4 hours', '2 business days'],
      ['Owner change', '4 hours', '5 business days'],
      ['Disputed charge', '1 business day', '10 business days'],
    ],
  },
  {
    company: large,
    title: 'Act of SIM card handover',
    daysToSign: 0,
    clauses: [
      'The Operator has handed over, and the Subscriber has received, the blank SIM cards listed below.',
      'The cards are sealed and undamaged. The Subscriber keeps them for replacements and has no claims as to their number or condition.',
    ],
    table: [
      ['Delivered to', 'Card', 'Quantity'],
      ['Head office, Dnipro', 'Triple-cut USIM', '20'],
      ['Kyiv branch', 'Triple-cut USIM', '10'],
      ['Odesa branch', 'Triple-cut USIM', '5'],
    ],
  },
  {
    company: large,
    title: 'Annex 3. Credit limits',
    daysToSign: 14,
    clauses: [
      'From the first day of the month after signing, the Subscriber’s accounts have the credit limits below. Other accounts keep their limits.',
      'Services stay available while an account’s debt is within its limit. The Subscriber pays each month’s bill by the 20th of the next month.',
      'The Operator may return to the earlier limit if a bill is more than 15 days overdue, after 3 business days’ notice.',
    ],
    table: [
      ['Account', 'Present limit, UAH', 'New limit, UAH'],
      ['2950 0413, Long-haul fleet', '50,000.00', '75,000.00'],
      ['2950 0416, Kyiv branch', '10,000.00', '15,000.00'],
      ['2950 0417, Odesa branch', '5,000.00', '12,000.00'],
    ],
  },
  {
    company: small,
    title: 'Додаток № 1. Кредитний ліміт',
    daysToSign: 10,
    clauses: [
      'З першого числа місяця, наступного за місяцем підписання, для особового рахунку Абонента діє наведений нижче кредитний ліміт.',
      'Послуги надаються, доки заборгованість не перевищує ліміту. Абонент оплачує рахунок за місяць до 20 числа наступного місяця.',
    ],
    table: [
      ['Особовий рахунок', 'Чинний ліміт, грн', 'Новий ліміт, грн'],
      ['3120 0958', '1 000,00', '3 000,00'],
    ],
  },
];

const WORDS = {
  en: {
    contract: 'to Corporate Mobile Services Contract No.',
    place: 'Kyiv',
    operator: ['Operator', 'Liniya Mobile PJSC', '1 Zviazkova St, Kyiv, 03110'],
    subscriber: 'Subscriber',
    taxCode: 'Tax code',
    preamble: (name: string) =>
      `Liniya Mobile PJSC (the Operator) and ${name} (the Subscriber) have agreed as follows.`,
    lastClause:
      'This document is part of the Contract and takes effect when the Subscriber signs it.',
    footer: 'The Subscriber’s coordinator signs this document in Liniya with a one-time code.',
  },
  uk: {
    contract: 'до Договору про надання послуг мобільного звʼязку №',
    place: 'м. Київ',
    operator: ['Оператор', 'ПрАТ «Лінія Мобайл»', 'вул. Звʼязкова, 1, Київ, 03110'],
    subscriber: 'Абонент',
    taxCode: 'ЄДРПОУ',
    preamble: (name: string) =>
      `ПрАТ «Лінія Мобайл» (Оператор) і ${name} (Абонент) домовилися про таке.`,
    lastClause:
      'Цей документ є невідʼємною частиною Договору й набирає чинності з підписанням Абонентом.',
    footer: 'Координатор Абонента підписує цей документ у Liniya одноразовим кодом.',
  },
};

/** Sets a document's own terms inside the wording that they all share. */
export function wholePaper({ company, title, clauses, table }: Terms): Paper {
  const words = WORDS[company.language];
  return {
    title,
    subtitle: `${words.contract} ${company.taxCode.slice(-4)}/B2B`,
    place: words.place,
    date: formatKyiv(Date.now(), 'date', company.language),
    preamble: words.preamble(company.name),
    clauses: [...clauses, words.lastClause],
    table,
    parties: [
      [...words.operator, `${words.taxCode} 00032945`, DEMO_STAFF.manager.fullName],
      [
        words.subscriber,
        company.name,
        company.legalAddress,
        `${words.taxCode} ${company.taxCode}`,
        company.coordinator.fullName,
      ],
    ],
    footer: words.footer,
  };
}

/** The form that the manager sends in a request's thread. */
export const TRANSFER_ACT: Terms = {
  company: large,
  title: 'Act of number transfer',
  clauses: [
    'The Subscriber gives up the number named in its request to the new owner below, who accepts the Operator’s public terms.',
    'Charges up to the day of transfer stay on the Subscriber’s account.',
  ],
  table: [
    ['New owner', 'Tax code', 'Signature'],
    ['', '', ''],
  ],
};
