import { z } from 'zod';

import { bilingualSchema, type Language } from './language.ts';

/** The five blocks are services with fixed ids, in the order that screens list them. */
export const BLOCK_IDS = [
  'outgoingCalls',
  'internationalCalls',
  'roaming',
  'data',
  'premiumSms',
] as const;
export type BlockId = (typeof BLOCK_IDS)[number];

export function isBlockId(id: string): id is BlockId {
  return BLOCK_IDS.some((blockId) => blockId === id);
}

export const feePeriodSchema = z.enum(['once', 'month']);

const entrySchema = z.object({
  id: z.string(),
  name: bilingualSchema,
  description: bilingualSchema.nullable(),
});

export const catalogueSchema = z.object({
  tariffs: z.array(entrySchema.extend({ monthlyFee: z.int(), allowedForCorporate: z.boolean() })),
  services: z.array(
    entrySchema.extend({
      fee: z.int(),
      feePeriod: feePeriodSchema,
      kind: z.enum(['addon', 'block']),
      available: z.boolean(),
    }),
  ),
});

export type Catalogue = z.infer<typeof catalogueSchema>;
export type Tariff = Catalogue['tariffs'][number];
export type Service = Catalogue['services'][number];

type Named = Pick<Tariff, 'id' | 'name'>;
/** As much of the catalogue as wording needs. */
export type CatalogueNames = Record<keyof Catalogue, Named[]>;

export function nameIn(entries: Named[], id: string, language: Language): string {
  return entries.find((entry) => entry.id === id)?.name[language] ?? id;
}
