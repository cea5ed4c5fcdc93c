import type { ServiceRow, TariffRow } from '@domain/operator/feeds';

// All companies share the catalogue, so the demo, the tests and the benchmark use this one as it is.

export const TARIFFS: TariffRow[] = [
  {
    id: 'data-only',
    name: 'Data Only',
    nameUk: 'Лише інтернет',
    description: '2 GB for terminals, trackers and sensors',
    descriptionUk: '2 ГБ для терміналів, трекерів і датчиків',
    monthlyFee: 6000,
  },
  {
    id: 'start',
    name: 'Business Start',
    nameUk: 'Бізнес Старт',
    description: '500 minutes, 15 GB, 100 SMS',
    descriptionUk: '500 хвилин, 15 ГБ, 100 SMS',
    monthlyFee: 15_000,
  },
  {
    id: 'pro',
    name: 'Business Pro',
    nameUk: 'Бізнес Про',
    description: '1,500 minutes, 40 GB, 300 SMS',
    descriptionUk: '1500 хвилин, 40 ГБ, 300 SMS',
    monthlyFee: 30_000,
  },
  {
    id: 'max',
    name: 'Business Max',
    nameUk: 'Бізнес Макс',
    description: '3,000 minutes, 100 GB, 500 SMS',
    descriptionUk: '3000 хвилин, 100 ГБ, 500 SMS',
    monthlyFee: 50_000,
  },
  {
    id: 'classic',
    name: 'Corporate Classic',
    nameUk: 'Корпоративний Класик',
    monthlyFee: 12_000,
    allowedForCorporate: false,
  },
];

export const SERVICES: ServiceRow[] = [
  {
    id: 'extra-data',
    name: 'Extra 20 GB',
    nameUk: 'Додаткові 20 ГБ',
    description: 'Added to the tariff each month',
    descriptionUk: 'Додаються до тарифу щомісяця',
    fee: 4500,
    feePeriod: 'month',
  },
  {
    id: 'europe',
    name: 'Europe bundle',
    nameUk: 'Пакет «Європа»',
    description: '200 minutes and 10 GB in the EU',
    descriptionUk: '200 хвилин і 10 ГБ у ЄС',
    fee: 18_000,
    feePeriod: 'month',
  },
  {
    id: 'voicemail',
    name: 'Voicemail',
    nameUk: 'Голосова пошта',
    description: 'Keeps messages for 30 days',
    descriptionUk: 'Зберігає повідомлення 30 днів',
    fee: 1500,
    feePeriod: 'month',
  },
  {
    id: 'static-ip',
    name: 'Static IP address',
    nameUk: 'Статична IP-адреса',
    description: 'For remote access to a device',
    descriptionUk: 'Для віддаленого доступу до пристрою',
    fee: 6000,
    feePeriod: 'month',
  },
  {
    id: 'hidden-number',
    name: 'Hidden number',
    nameUk: 'Прихований номер',
    description: 'Hides the number on outgoing calls',
    descriptionUk: 'Приховує номер під час вихідних дзвінків',
    fee: 5000,
    feePeriod: 'once',
  },
  {
    id: 'fax',
    name: 'Mobile fax',
    nameUk: 'Мобільний факс',
    fee: 2000,
    feePeriod: 'month',
    available: false,
  },
];
