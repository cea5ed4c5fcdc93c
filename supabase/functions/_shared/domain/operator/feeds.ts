import { z } from 'zod';

import { bankDetailsSchema } from '../account.ts';
import { feePeriodSchema } from '../catalogue.ts';
import { forwardingEditSchema } from '../forwarding.ts';
import { chargeCategorySchema } from '../ledger.ts';
import { lineStatusSchema, simTypeSchema } from '../line.ts';
import { kopecksSchema } from '../money.ts';
import { costCentreSchema, labelSchema, monthlyLimitSchema } from '../notes.ts';
import { daySchema } from '../period.ts';
import { emailSchema } from '../text.ts';
import {
  feeField,
  msisdnField,
  nameField,
  pastInstantField,
  refField,
  textField,
} from './fields.ts';

// In every row, an optional field that is left out keeps its stored value, and null clears it.

const catalogueRowSchema = z.strictObject({
  id: refField,
  name: nameField,
  nameUk: nameField.nullish(),
  description: textField.nullish(),
  descriptionUk: textField.nullish(),
});

export const tariffRowSchema = catalogueRowSchema.extend({
  monthlyFee: feeField,
  allowedForCorporate: z.boolean().optional().describe('False withdraws it from the choice.'),
});

export const serviceRowSchema = catalogueRowSchema.extend({
  fee: feeField,
  feePeriod: feePeriodSchema,
  available: z.boolean().optional().describe('False stops it being turned on, except by an offer.'),
});

export const companyRowSchema = z.strictObject({
  ref: refField,
  name: nameField,
  taxCode: bankDetailsSchema.shape.taxCode,
  legalAddress: textField,
  managerEmail: emailSchema.nullish().describe('A registered manager.'),
});

export const accountRowSchema = z.strictObject({
  accountNumber: refField,
  companyRef: refField,
  name: nameField.nullish(),
  creditLimit: kopecksSchema.min(0).optional(),
  openingBalance: kopecksSchema
    .optional()
    .describe('Kopecks before the first ledger row. Fixed once the account has one.'),
  billedThrough: daySchema.nullish().describe('The last Kyiv day whose charges are all posted.'),
  bankDetails: bankDetailsSchema.nullish(),
});

const allowanceField = z.int32().min(0).nullish();
const FIRST_VALUE = "Read only when the line is created: from then on it is the coordinators' own.";

export const lineRowSchema = z
  .strictObject({
    ref: refField.describe('Stays with the line through a change of number.'),
    accountNumber: refField,
    msisdn: msisdnField,
    tariffId: refField,
    status: z.enum([...lineStatusSchema.options, 'closed']),
    blockedReason: textField.nullish().describe('Required when blocked.'),
    simType: simTypeSchema,
    iccid: z.string().regex(/^\d{18,22}$/, 'Expected 18 to 22 digits'),
    services: z.array(refField).max(100).optional().describe('Every active add-on and block.'),
    forwarding: forwardingEditSchema.optional().describe('Every condition that is set.'),
    remainingMinutes: allowanceField,
    remainingDataMb: allowanceField,
    remainingSms: allowanceField,
    lastUsedAt: pastInstantField.nullish(),
    openedAt: pastInstantField
      .optional()
      .describe(
        'The first readAt if left out. A register of an earlier period lists the line only if it has charges then.',
      ),
    readAt: pastInstantField.describe('When this state was read from the network.'),
    label: labelSchema.optional().describe(FIRST_VALUE),
    costCentre: costCentreSchema.optional().describe(FIRST_VALUE),
    monthlyLimit: monthlyLimitSchema.optional().describe(FIRST_VALUE),
  })
  .refine((line) => line.status !== 'blocked' || line.blockedReason, {
    path: ['blockedReason'],
    error: 'Required when the status is blocked',
  });

const ledgerRowSchema = z.strictObject({
  ref: refField,
  accountNumber: refField,
  amount: kopecksSchema.describe('Kopecks. Negative for a correction.'),
  description: textField,
  postedAt: pastInstantField,
});

export const transactionRowSchema = z.discriminatedUnion('type', [
  ledgerRowSchema
    .extend({
      type: z.literal('charge'),
      lineRef: refField.nullish().describe('Left out for a charge on the account itself.'),
      category: chargeCategorySchema,
      net: kopecksSchema,
      vat: kopecksSchema,
      levy: kopecksSchema,
      quantity: z.number().min(-1e12).max(1e12).nullish(),
      unit: z.string().trim().min(1).max(20).nullish(),
      usedAt: pastInstantField.nullish(),
    })
    .refine((charge) => charge.net + charge.vat + charge.levy === charge.amount, {
      path: ['amount'],
      error: 'Is not net + vat + levy',
    }),
  ledgerRowSchema.extend({
    type: z.literal('topup'),
    paymentDocument: refField.nullish(),
    payer: nameField.nullish(),
    purpose: textField.nullish(),
  }),
]);

export type TariffRow = z.input<typeof tariffRowSchema>;
export type ServiceRow = z.input<typeof serviceRowSchema>;
export type CompanyRow = z.input<typeof companyRowSchema>;
export type AccountRow = z.input<typeof accountRowSchema>;
export type LineRow = z.input<typeof lineRowSchema>;
export type TransactionRow = z.input<typeof transactionRowSchema>;
