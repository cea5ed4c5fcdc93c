/** Who is in the demo. The simulator touches these companies and no others. */
export const DEMO_COMPANIES = {
  large: {
    ref: 'demo-dnipro-freight',
    name: 'Dnipro Freight LLC',
    taxCode: '40218765',
    legalAddress: '12 Naberezhna Peremohy St, Dnipro, 49094',
    language: 'en',
    coordinator: { email: 'coordinator@liniya.test', fullName: 'Oksana Hnatiuk' },
  },
  small: {
    ref: 'demo-lviv-roastery',
    name: 'ТОВ «Львівська обсмажарня»',
    taxCode: '43905127',
    legalAddress: 'вул. Староєврейська, 24, Львів, 79008',
    language: 'uk',
    coordinator: { email: 'small@liniya.test', fullName: 'Марʼяна Ґудзь' },
  },
  empty: {
    ref: 'demo-podil-studio',
    name: 'Podil Studio LLC',
    taxCode: '45110382',
    legalAddress: '7 Khoryva St, Kyiv, 04071',
    language: 'en',
    coordinator: { email: 'empty@liniya.test', fullName: 'Bohdan Kushnir' },
  },
} as const;

export type DemoCompany = (typeof DEMO_COMPANIES)[keyof typeof DEMO_COMPANIES];

/** The large company's second coordinator. */
export const DEMO_COLLEAGUE = { email: 'colleague@liniya.test', fullName: 'Taras Bondar' };

export const DEMO_STAFF = {
  manager: { email: 'manager@liniya.test', fullName: 'Roman Savchenko', role: 'manager' },
  support: { email: 'support@liniya.test', fullName: 'Daryna Moroz', role: 'support' },
} as const;
