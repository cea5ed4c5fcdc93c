import type { LineRow } from '@domain/operator/feeds';

import { type Random, seeded } from './random';

const DAY_MS = 86_400_000;

const words = (list: string): string[] => list.split(', ');
const VOCABULARY = {
  en: {
    firstNames: words(
      'Olena, Taras, Iryna, Andrii, Maria, Dmytro, Oksana, Serhii, Natalia, Bohdan, Yulia, Maksym, Kateryna, Oleh, Sofia, Roman, Daryna, Pavlo, Halyna, Yurii, Anna, Viktor, Solomiia, Ihor',
    ),
    surnames: words(
      'Kovalenko, Bondar, Melnyk, Shevchuk, Tkachenko, Lysenko, Kravets, Oliinyk, Moroz, Savchenko, Rudenko, Polishchuk, Marchenko, Boiko, Hnatiuk, Koval, Petrenko, Sydorenko, Kushnir, Mazur, Levchenko, Honchar, Pavliuk, Karpenko, Tymoshchuk, Vovk, Danyliuk, Sirko, Yaremchuk, Zinchenko',
    ),
    posts: words('Courier, Driver, Dispatcher, Storekeeper, Security post'),
    devices: words('GPS tracker, Terminal, Gate sensor'),
    costCentres: words('Logistics, Logistics, Logistics, Sales, Sales, Service, Finance, Office'),
    blockedReason: 'Unusual traffic: the operator is checking this number',
  },
  uk: {
    firstNames: words('Олена, Тарас, Ірина, Андрій, Марʼяна, Дмитро, Оксана, Сергій, Юлія, Богдан'),
    surnames: words('Коваленко, Бондар, Мельник, Шевчук, Ткаченко, Лисенко, Кравець, Ґудзь, Мороз'),
    posts: words('Курʼєр, Водій, Бариста'),
    devices: words('Термінал, Каса'),
    costCentres: words('Доставка, Продажі, Офіс'),
    blockedReason: 'Незвичний трафік: оператор перевіряє цей номер',
  },
};

export interface LinePlan {
  companyRef: string;
  seed: string;
  msisdns: string[];
  accountNumbers: string[];
  openedAt: string;
  language: keyof typeof VOCABULARY;
}

function pickStatus(random: Random): LineRow['status'] {
  const roll = random.between(1, 1000);
  if (roll <= 4) return 'blocked';
  if (roll <= 10) return 'pending';
  return roll <= 48 ? 'suspended' : 'active';
}

/** Believable lines. The same seed gives the same ones. */
export function sampleLines(plan: LinePlan): LineRow[] {
  const vocabulary = VOCABULARY[plan.language];
  const now = Date.now();
  return plan.msisdns.map((msisdn, index) => {
    const random = seeded(`${plan.seed}/line/${index}`);
    const isDevice = random.chance(0.08);
    const status = pickStatus(random);
    const holder = random.chance(0.25)
      ? `${random.pick(vocabulary.posts)} ${random.between(1, 99)}`
      : `${random.pick(vocabulary.firstNames)} ${random.pick(vocabulary.surnames)}`;
    const label = isDevice ? `${random.pick(vocabulary.devices)} ${index + 1}` : holder;
    const idleDays = status !== 'active' || random.chance(0.03) ? random.between(35, 160) : 0;
    const lastUsedAt = now - idleDays * DAY_MS - random.between(60_000, 2 * DAY_MS);
    const serviceOdds: Record<string, number> = isDevice
      ? { 'static-ip': 0.4, outgoingCalls: 0.8 }
      : { 'extra-data': 0.15, europe: 0.06, voicemail: 0.1, premiumSms: 0.6, roaming: 0.2 };
    return {
      ref: `${plan.companyRef}-${index + 1}`,
      accountNumber: random.pick(plan.accountNumbers),
      msisdn,
      tariffId: isDevice
        ? 'data-only'
        : random.pick([
            'start',
            'start',
            'start',
            'start',
            'start',
            'pro',
            'pro',
            'pro',
            'max',
            'classic',
          ]),
      status,
      blockedReason: status === 'blocked' ? vocabulary.blockedReason : null,
      simType: random.chance(0.2) ? 'esim' : 'physical',
      iccid: iccidOf(msisdn),
      services: Object.entries(serviceOdds).flatMap(([id, odds]) =>
        random.chance(odds) ? id : [],
      ),
      forwarding: random.chance(0.06)
        ? { noAnswer: { target: '+380442000100', delaySec: 20 } }
        : {},
      remainingMinutes: isDevice ? null : random.between(20, 500),
      remainingDataMb: random.between(200, isDevice ? 2000 : 15_000),
      remainingSms: isDevice ? null : random.between(40, 100),
      lastUsedAt: status === 'pending' ? null : new Date(lastUsedAt).toISOString(),
      openedAt: plan.openedAt,
      readAt: new Date(now).toISOString(),
      label: random.chance(0.95) ? label : null,
      costCentre: random.chance(0.92) ? random.pick(vocabulary.costCentres) : null,
      monthlyLimit: random.chance(0.35) ? random.pick([60_000, 70_000, 100_000]) : null,
    };
  });
}

export function iccidOf(msisdn: string): string {
  return `8938099${msisdn.slice(4).padStart(13, '0')}`;
}
