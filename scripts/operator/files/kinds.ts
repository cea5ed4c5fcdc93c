import type { z } from 'zod';

import { feePeriodSchema } from '@domain/catalogue';
import { goldenCategorySchema } from '@domain/golden';
import { chargeCategorySchema, transactionTypeSchema } from '@domain/ledger';
import { simTypeSchema } from '@domain/line';
import type { EndpointName } from '@domain/operator/endpoints';
import {
  accountRowSchema,
  companyRowSchema,
  lineRowSchema,
  serviceRowSchema,
  tariffRowSchema,
  transactionRowSchema,
} from '@domain/operator/feeds';
import { goldenNumberRowSchema, offerRowSchema } from '@domain/operator/sales';

import { day, instant } from './times';
import {
  code,
  groupedCode,
  list,
  money,
  oneOf,
  phone,
  quantity,
  text,
  type ValueReader,
  yesOrNo,
} from './values';

export interface FileKind {
  endpoint: Extract<EndpointName, `feed${string}`>;
  row: z.ZodType;
  /** The field that names a row. */
  key: string;
  columns: Record<string, ValueReader>;
  /** Where a column's value goes, if not to the field of its own name. */
  paths?: Record<string, string>;
  /** Fields that are a whole set. Where a file has their columns, blank cells mean "none". */
  sets?: Record<string, () => unknown>;
}

const catalogueColumns = {
  id: code,
  name: text,
  nameUk: text,
  description: text,
  descriptionUk: text,
};

/** In the order of loading: each kind refers only to those above it. */
export const FILE_KINDS: Record<string, FileKind> = {
  tariffs: {
    endpoint: 'feedTariffs',
    row: tariffRowSchema,
    key: 'id',
    columns: { ...catalogueColumns, monthlyFee: money, allowedForCorporate: yesOrNo },
  },
  services: {
    endpoint: 'feedServices',
    row: serviceRowSchema,
    key: 'id',
    columns: {
      ...catalogueColumns,
      fee: money,
      feePeriod: oneOf(feePeriodSchema.options),
      available: yesOrNo,
    },
  },
  companies: {
    endpoint: 'feedCompanies',
    row: companyRowSchema,
    key: 'ref',
    columns: {
      ref: code,
      name: text,
      taxCode: groupedCode,
      legalAddress: text,
      managerEmail: text,
    },
  },
  accounts: {
    endpoint: 'feedAccounts',
    row: accountRowSchema,
    key: 'accountNumber',
    columns: {
      accountNumber: code,
      companyRef: code,
      name: text,
      creditLimit: money,
      openingBalance: money,
      billedThrough: day,
      recipient: text,
      recipientTaxCode: groupedCode,
      iban: groupedCode,
      bank: text,
      purpose: text,
    },
    paths: {
      recipient: 'bankDetails.recipient',
      recipientTaxCode: 'bankDetails.taxCode',
      iban: 'bankDetails.iban',
      bank: 'bankDetails.bank',
      purpose: 'bankDetails.purpose',
    },
  },
  lines: {
    endpoint: 'feedLines',
    row: lineRowSchema,
    key: 'ref',
    columns: {
      ref: code,
      accountNumber: code,
      msisdn: phone,
      tariffId: code,
      status: oneOf(lineRowSchema.shape.status.options),
      blockedReason: text,
      simType: oneOf(simTypeSchema.options),
      iccid: groupedCode,
      services: list,
      forwardAlways: phone,
      forwardBusy: phone,
      forwardNoAnswer: phone,
      forwardDelaySec: quantity,
      forwardUnreachable: phone,
      remainingMinutes: quantity,
      remainingDataMb: quantity,
      remainingSms: quantity,
      lastUsedAt: instant,
      openedAt: instant,
      readAt: instant,
      label: text,
      costCentre: text,
      monthlyLimit: money,
    },
    paths: {
      forwardAlways: 'forwarding.always.target',
      forwardBusy: 'forwarding.busy.target',
      forwardNoAnswer: 'forwarding.noAnswer.target',
      forwardDelaySec: 'forwarding.noAnswer.delaySec',
      forwardUnreachable: 'forwarding.unreachable.target',
    },
    sets: { services: () => [], forwarding: () => ({}) },
  },
  transactions: {
    endpoint: 'feedTransactions',
    row: transactionRowSchema,
    key: 'ref',
    columns: {
      ref: code,
      type: oneOf(transactionTypeSchema.options),
      accountNumber: code,
      lineRef: code,
      category: oneOf(chargeCategorySchema.options),
      amount: money,
      net: money,
      vat: money,
      levy: money,
      description: text,
      quantity,
      unit: text,
      postedAt: instant,
      usedAt: instant,
      paymentDocument: code,
      payer: text,
      purpose: text,
    },
  },
  offers: {
    endpoint: 'feedOffers',
    row: offerRowSchema,
    key: 'id',
    columns: {
      id: code,
      kind: oneOf(offerRowSchema.options.map(({ shape }) => shape.kind.value)),
      title: text,
      titleUk: text,
      description: text,
      descriptionUk: text,
      conditions: text,
      conditionsUk: text,
      validUntil: day,
      available: yesOrNo,
      companyRefs: list,
      eligibleTariffIds: list,
      oneTimeFee: money,
      durationMonths: quantity,
      tariffId: code,
      serviceId: code,
      monthlyFee: money,
      discountPercent: (cell, notation) => quantity(cell.replace(/\s*%$/, ''), notation),
    },
  },
  'golden-numbers': {
    endpoint: 'feedGoldenNumbers',
    row: goldenNumberRowSchema,
    key: 'msisdn',
    columns: {
      msisdn: phone,
      category: oneOf(goldenCategorySchema.options),
      oneTimeFee: money,
      available: yesOrNo,
    },
  },
};
