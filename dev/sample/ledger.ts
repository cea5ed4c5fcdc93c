import type { Day } from '@domain/kyiv-time';
import type { Language } from '@domain/language';
import type { LineRow, TransactionRow } from '@domain/operator/feeds';

import { SERVICES, TARIFFS } from './catalogue';
import { seeded } from './random';

export type ChargeRow = Extract<TransactionRow, { type: 'charge' }>;

const HOUR_MS = 3_600_000;

const USAGE = [
  {
    category: 'calls',
    en: 'Calls beyond the tariff',
    uk: 'Дзвінки понад тариф',
    unit: 'min',
    price: 60,
    most: 20,
    odds: 0.9,
    tries: 4,
  },
  {
    category: 'sms',
    en: 'SMS beyond the tariff',
    uk: 'SMS понад тариф',
    unit: 'SMS',
    price: 100,
    most: 5,
    odds: 0.75,
    tries: 3,
  },
  {
    category: 'data',
    en: 'Data beyond the tariff',
    uk: 'Інтернет понад тариф',
    unit: 'MB',
    price: 2,
    most: 600,
    odds: 0.8,
    tries: 3,
  },
  {
    category: 'international',
    en: 'Calls to Poland',
    uk: 'Дзвінки до Польщі',
    unit: 'min',
    price: 450,
    most: 15,
    odds: 0.2,
    tries: 2,
  },
  {
    category: 'roaming',
    en: 'Data in roaming',
    uk: 'Інтернет у роумінгу',
    unit: 'MB',
    price: 35,
    most: 2500,
    odds: 0.08,
    tries: 1,
  },
] as const;

/** Splits a price as the operator's billing does: 20% VAT and a 7.5% levy on the net amount. */
export function taxed(amount: number): Pick<ChargeRow, 'amount' | 'net' | 'vat' | 'levy'> {
  const net = Math.round(amount / 1.275);
  const vat = Math.round(net * 0.2);
  return { amount, net, vat, levy: amount - net - vat };
}

function lineCharges(line: LineRow, month: Day, seed: string, language: Language): ChargeRow[] {
  const random = seeded(`${seed}/${month}`);
  const start = Date.parse(month);
  const charges: ChargeRow[] = [];
  const post = (
    at: number,
    amount: number,
    fields: Pick<ChargeRow, 'category' | 'description' | 'quantity' | 'unit' | 'usedAt'>,
  ): void => {
    charges.push({
      type: 'charge',
      ref: `${line.ref}/${month}/${charges.length}`,
      accountNumber: line.accountNumber,
      lineRef: line.ref,
      postedAt: new Date(at).toISOString(),
      ...taxed(amount),
      ...fields,
    });
  };
  const nameOf = (entry: { name: string; nameUk?: string | null }): string =>
    (language === 'uk' && entry.nameUk) || entry.name;

  const lastUse = line.lastUsedAt ? Date.parse(line.lastUsedAt) : 0;
  if (line.status !== 'active' && lastUse < start) return [];

  for (const tariff of TARIFFS.filter(({ id }) => id === line.tariffId)) {
    post(start, tariff.monthlyFee, { category: 'subscription', description: nameOf(tariff) });
  }
  for (const service of SERVICES.filter(({ id }) => line.services?.includes(id))) {
    post(start, service.fee, { category: 'services', description: nameOf(service) });
  }
  for (const usage of USAGE) {
    for (let attempt = 0; attempt < usage.tries; attempt++) {
      const usedAt = start + random.between(6 * HOUR_MS, 27 * 24 * HOUR_MS);
      const quantity = random.between(1, usage.most);
      if (!random.chance(usage.odds) || usedAt > lastUse) continue;
      post(usedAt + HOUR_MS, quantity * usage.price, {
        category: usage.category,
        description: usage[language],
        quantity,
        unit: usage.unit,
        usedAt: new Date(usedAt).toISOString(),
      });
    }
  }
  return charges;
}

export interface LedgerPlan {
  seed: string;
  lines: LineRow[];
  payer: string;
  language: Language;
}

/** About ten charges a line, and a transfer to each account that covers them, up to this moment. */
export function sampleMonth(
  { seed, lines, payer, language }: LedgerPlan,
  month: Day,
): TransactionRow[] {
  const charges = lines.flatMap((line, index) =>
    lineCharges(line, month, `${seed}/${index}`, language),
  );
  const owed = new Map<string, number>();
  for (const { accountNumber, amount } of charges) {
    owed.set(accountNumber, (owed.get(accountNumber) ?? 0) + amount);
  }

  const random = seeded(`${seed}/payments/${month}`);
  const topUps = [...owed].map(([accountNumber, amount]): TransactionRow => {
    const paidAt =
      Date.parse(month) + (random.between(1, 4) * 24 + random.between(7, 14)) * HOUR_MS;
    return {
      type: 'topup',
      ref: `${accountNumber}/${month}`,
      accountNumber,
      amount: Math.ceil(amount / 10_000) * 10_000,
      description: language === 'uk' ? 'Банківський переказ' : 'Bank transfer',
      postedAt: new Date(paidAt + random.between(0, HOUR_MS)).toISOString(),
      paymentDocument: String(random.between(1000, 9999)),
      payer,
      purpose: `Оплата послуг звʼязку, о/р ${accountNumber}`,
    };
  });

  const now = new Date().toISOString();
  return [...charges, ...topUps]
    .filter((row) => row.postedAt <= now)
    .sort((a, b) => Date.parse(a.postedAt) - Date.parse(b.postedAt));
}
