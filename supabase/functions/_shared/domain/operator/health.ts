import { z } from 'zod';

export const MIN_SECRET_LENGTH = 32;

/** The functions' own secrets. A description ends the sentence "Set it to …". */
export const FUNCTION_SECRETS = {
  OPERATOR_API_SECRET: z.string().min(MIN_SECRET_LENGTH).describe('32 random characters or more'),
  BEFORE_USER_CREATED_SECRET: z
    .string()
    .regex(/^v1,whsec_[A-Za-z0-9+/]+=*$/)
    .describe("the hook's secret, as v1,whsec_…"),
  TICK_SECRET: z.string().min(MIN_SECRET_LENGTH).describe('32 random characters or more'),
  APP_URL: z.url({ protocol: /^https?$/ }).describe("the web app's address"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('smtps://user:password@host:465'),
  MAIL_FROM: z.string().includes('@').describe("the sender's e-mail address"),
  SMDP_ADDRESS: z.hostname().describe("the SM-DP+ server's host name, with no https://"),
};
export type SecretName = keyof typeof FUNCTION_SECRETS;

const SECRET_NAMES = Object.keys(FUNCTION_SECRETS) as SecretName[];

export function findBadSecrets(read: (name: SecretName) => string | undefined): SecretName[] {
  return SECRET_NAMES.filter((name) => !FUNCTION_SECRETS[name].safeParse(read(name)).success);
}

const databaseHealthSchema = z.object({
  migrations: z.array(z.string()).describe('The versions that are applied.'),
  buckets: z.array(z.object({ id: z.string(), public: z.boolean() })),
  unmanagedCompanyRefs: z
    .array(z.string())
    .describe('Companies with a coordinator and no manager.'),
  tick: z
    .object({ secondsAgo: z.int(), failedJobs: z.array(z.string()) })
    .nullable()
    .describe('The last run of the timed work.'),
});
export type DatabaseHealth = z.infer<typeof databaseHealthSchema>;

export const healthSchema = z.object({
  database: z.union([databaseHealthSchema, z.object({ error: z.string() })]),
  badSecrets: z.array(z.enum(SECRET_NAMES)).describe('Unset or malformed.'),
  appUrl: z.string().nullable(),
  smtpError: z.string().nullable().describe('Null if the mail server took the login.'),
});
export type Health = z.infer<typeof healthSchema>;
