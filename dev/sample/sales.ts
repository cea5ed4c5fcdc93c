import uniqBy from 'lodash/uniqBy';

import type { GoldenCategory } from '@domain/golden';
import { kyivDay, monthOf } from '@domain/kyiv-time';
import type { GoldenNumberRow, OfferRow } from '@domain/operator/sales';
import { shiftDays, shiftMonths } from '@domain/period';

import { seeded } from './random';

/** In a shape, each letter stands for one digit. */
const SHAPES: [shape: string, category: GoldenCategory, fee: number, count: number][] = [
  ['aaaaaaa', 'platinum', 15_000_000, 2],
  ['1234567', 'platinum', 9_000_000, 1],
  ['aaa0000', 'platinum', 6_000_000, 4],
  ['aaabbbb', 'platinum', 4_500_000, 5],
  ['aaab0b0', 'gold', 1_200_000, 6],
  ['abcdddd', 'gold', 900_000, 8],
  ['abcbcbc', 'gold', 750_000, 6],
  ['abcdcba', 'gold', 500_000, 4],
  ['abcd000', 'silver', 200_000, 8],
  ['abcdeee', 'silver', 150_000, 12],
  ['abcddee', 'silver', 90_000, 8],
  ['abcdede', 'silver', 60_000, 8],
];

export function sampleGoldenNumbers(): GoldenNumberRow[] {
  const random = seeded('golden');

  function numberOf(shape: string): string {
    const unused = [...'23456789'];
    const digits = [...'abcde'].reduce(
      (text, letter) =>
        text.replaceAll(letter, unused.splice(random.between(0, unused.length - 1), 1).join('')),
      shape,
    );
    return `+380${random.pick(['75', '95', '99'])}${digits}`;
  }

  const rows = SHAPES.flatMap(([shape, category, oneTimeFee, count]) =>
    Array.from({ length: count }, () => ({ msisdn: numberOf(shape), category, oneTimeFee })),
  );
  return uniqBy(rows, 'msisdn');
}

export function sampleOffers(companyRefs: string[]): OfferRow[] {
  const endOfMonth = (ahead: number): string =>
    shiftDays(shiftMonths(monthOf(kyivDay(Date.now())), ahead + 1), -1);

  const offers: OfferRow[] = [
    {
      id: 'pro-upgrade',
      kind: 'tariff',
      title: 'Step up to Pro',
      titleUk: 'Час на «Про»',
      description: 'Three times the minutes and 40 GB for people who outgrow their tariff.',
      descriptionUk: 'Утричі більше хвилин і 40 ГБ для тих, кому замало свого тарифу.',
      conditions: 'The usual fee applies afterwards.',
      conditionsUk: 'Далі діє звичайна абонплата.',
      eligibleTariffIds: ['start', 'classic'],
      tariffId: 'pro',
      monthlyFee: 22_500,
      durationMonths: 6,
      validUntil: endOfMonth(1),
    },
    {
      id: 'max-for-leaders',
      kind: 'tariff',
      title: 'Max for team leads',
      titleUk: '«Макс» для керівників',
      description: '3,000 minutes and 100 GB for those who work from the road.',
      descriptionUk: '3000 хвилин і 100 ГБ для тих, хто працює в дорозі.',
      eligibleTariffIds: ['pro'],
      tariffId: 'max',
      monthlyFee: 39_000,
      oneTimeFee: 5000,
      durationMonths: 12,
      validUntil: endOfMonth(2),
    },
    {
      id: 'loyalty',
      kind: 'discount',
      title: 'Thank you for staying',
      titleUk: 'Дякуємо, що з нами',
      description: 'A lower monthly fee for companies in their second year with us or beyond.',
      descriptionUk: 'Нижча абонплата для компаній, які з нами понад рік.',
      conditions: 'Services and roaming are charged as usual.',
      conditionsUk: 'Послуги й роумінг оплачуються як зазвичай.',
      eligibleTariffIds: ['pro', 'max'],
      discountPercent: 15,
      durationMonths: 3,
      validUntil: endOfMonth(1),
    },
    {
      id: 'connected-fleet',
      kind: 'discount',
      title: 'Connected fleet',
      titleUk: 'Техніка на звʼязку',
      description: 'Trackers, terminals and sensors cost less to keep online.',
      descriptionUk: 'Трекери, термінали й датчики онлайн за меншу ціну.',
      eligibleTariffIds: ['data-only'],
      discountPercent: 30,
      durationMonths: 12,
      validUntil: endOfMonth(5),
    },
    {
      id: 'europe-half-price',
      kind: 'bundle',
      title: 'Europe at half price',
      titleUk: 'Європа за пів ціни',
      description: '200 minutes and 10 GB in the EU for drivers and business trips.',
      descriptionUk: '200 хвилин і 10 ГБ у ЄС для водіїв і відряджень.',
      conditions: 'Unused minutes and data do not carry over.',
      conditionsUk: 'Невикористані хвилини й гігабайти не переносяться.',
      eligibleTariffIds: ['start', 'pro', 'max'],
      serviceId: 'europe',
      monthlyFee: 9000,
      durationMonths: 3,
      validUntil: endOfMonth(2),
    },
    {
      id: 'more-data',
      kind: 'bundle',
      title: '20 GB more for less',
      titleUk: 'Ще 20 ГБ дешевше',
      description: 'Room for video calls and maps, on top of any tariff.',
      descriptionUk: 'Запас для відеодзвінків і карт на додачу до будь-якого тарифу.',
      conditions: 'The price holds for as long as the service stays on.',
      conditionsUk: 'Ціна діє, доки послугу не вимкнено.',
      serviceId: 'extra-data',
      monthlyFee: 3000,
      oneTimeFee: 1000,
      validUntil: endOfMonth(3),
    },
  ];
  return offers.map((offer) => ({ ...offer, companyRefs }));
}
