import { z } from 'zod';

import { operationTypeSchema } from '../change.ts';
import { languageSchema } from '../language.ts';
import { lineFactsSchema } from '../line-facts.ts';
import { staffRoleSchema } from '../profile.ts';
import { settlementOutcomeSchema, settlementSchema } from '../settlement.ts';
import { emailSchema } from '../text.ts';
import { installedEsimSchema, listedEsimSchema, listedEsimStateSchema } from './esim.ts';
import {
  accountRowSchema,
  companyRowSchema,
  lineRowSchema,
  serviceRowSchema,
  tariffRowSchema,
  transactionRowSchema,
} from './feeds.ts';
import { feedOf, feedOutcomeSchema, MAX_FEED_ROWS, nameField, refField } from './fields.ts';
import { healthSchema } from './health.ts';
import { goldenNumberRowSchema, offerRowSchema } from './sales.ts';

export interface Endpoint {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  /** The query of a GET, the body of a POST. */
  input: z.ZodType;
  output: z.ZodType;
}

const personSchema = z.strictObject({ email: emailSchema, fullName: nameField });
const registeredSchema = z.object({ id: z.string(), created: z.boolean() });
const revocation = {
  method: 'POST',
  input: z.strictObject({ email: emailSchema }),
  output: z.object({ revoked: z.boolean().describe('False if already revoked.') }),
} as const;

const listQuerySchema = z.strictObject({
  companyRef: refField.optional(),
  after: z.coerce.number<number>().int().min(0).default(0),
  limit: z.coerce.number<number>().int().min(1).max(MAX_FEED_ROWS).default(1000),
});

const pendingOperationSchema = z.object({
  id: z.string(),
  position: z.int().describe('Pass the last one as `after` for the next page.'),
  batchId: z.string(),
  companyRef: z.string(),
  accountNumber: z.string(),
  lineRef: z.string(),
  msisdn: z.string(),
  type: operationTypeSchema,
  payload: lineFactsSchema.describe('What to change.'),
  monthlyDifference: z.int().describe('Kopecks, as shown to the coordinator.'),
  oneTimeFee: z.int().describe('Kopecks, as shown to the coordinator.'),
  requestedBy: z.string(),
  createdAt: z.string(),
});
export type PendingOperation = z.infer<typeof pendingOperationSchema>;

/** The operator API. Its router, its client and its OpenAPI file are all made from this table. */
export const ENDPOINTS = {
  feedTariffs: {
    method: 'POST',
    path: '/tariffs',
    summary: 'Add or update tariffs',
    input: feedOf(tariffRowSchema, 'id'),
    output: feedOutcomeSchema,
  },
  feedServices: {
    method: 'POST',
    path: '/services',
    summary: 'Add or update services, or price the five blocks',
    input: feedOf(serviceRowSchema, 'id'),
    output: feedOutcomeSchema,
  },
  feedCompanies: {
    method: 'POST',
    path: '/companies',
    summary: 'Add or update companies',
    input: feedOf(companyRowSchema, 'ref'),
    output: feedOutcomeSchema,
  },
  feedAccounts: {
    method: 'POST',
    path: '/accounts',
    summary: 'Add or update accounts',
    input: feedOf(accountRowSchema, 'accountNumber'),
    output: feedOutcomeSchema,
  },
  feedLines: {
    method: 'POST',
    path: '/lines',
    summary: 'Add, update or close lines',
    input: feedOf(lineRowSchema, 'ref'),
    output: feedOutcomeSchema.extend({
      stale: z.array(z.string()).describe('Refs skipped: read before the stored state.'),
    }),
  },
  feedTransactions: {
    method: 'POST',
    path: '/transactions',
    summary: 'Post charges and top-ups to the ledger',
    input: feedOf(transactionRowSchema, 'ref'),
    output: feedOutcomeSchema,
  },
  feedOffers: {
    method: 'POST',
    path: '/offers',
    summary: 'Add, update or withdraw offers',
    input: feedOf(offerRowSchema, 'id'),
    output: feedOutcomeSchema,
  },
  feedGoldenNumbers: {
    method: 'POST',
    path: '/golden-numbers',
    summary: 'Add, update or withdraw golden numbers',
    input: feedOf(goldenNumberRowSchema, 'msisdn'),
    output: feedOutcomeSchema,
  },
  registerCoordinator: {
    method: 'POST',
    path: '/coordinators',
    summary: 'Register a coordinator, or correct their name',
    input: personSchema.extend({ companyRef: refField, language: languageSchema.optional() }),
    output: registeredSchema,
  },
  revokeCoordinator: {
    ...revocation,
    path: '/coordinators/revoke',
    summary: 'Revoke a coordinator and end their sessions',
  },
  registerStaff: {
    method: 'POST',
    path: '/staff',
    summary: 'Register a manager or support operator',
    input: personSchema.extend({ role: staffRoleSchema }),
    output: registeredSchema,
  },
  revokeStaff: {
    ...revocation,
    path: '/staff/revoke',
    summary: 'Revoke a member of staff and end their sessions',
  },
  listOperations: {
    method: 'GET',
    path: '/operations',
    summary: 'List pending operations, oldest first',
    input: listQuerySchema,
    output: z.object({ rows: z.array(pendingOperationSchema) }),
  },
  settleOperations: {
    method: 'POST',
    path: '/operations/settle',
    summary: 'Complete or fail operations',
    input: settlementSchema,
    output: settlementOutcomeSchema,
  },
  listEsims: {
    method: 'GET',
    path: '/esims',
    summary: 'List eSIM activations that are pending, ready or voided, oldest first',
    input: listQuerySchema.extend({ state: listedEsimStateSchema }),
    output: z.object({ rows: z.array(listedEsimSchema) }),
  },
  reportEsimInstalled: {
    method: 'POST',
    path: '/esims/installed',
    summary: 'Report that an eSIM is installed',
    input: installedEsimSchema,
    output: feedOutcomeSchema,
  },
  readHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report on migrations, buckets, secrets, SMTP and the tick',
    input: z.strictObject({}),
    output: healthSchema,
  },
} satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
export type EndpointInput<Name extends EndpointName> = z.input<(typeof ENDPOINTS)[Name]['input']>;
export type CheckedInput<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['input']>;
export type EndpointOutput<Name extends EndpointName> = z.infer<(typeof ENDPOINTS)[Name]['output']>;
