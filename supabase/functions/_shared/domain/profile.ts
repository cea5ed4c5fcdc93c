import { z } from 'zod';

import { languageSchema } from './language.ts';

const personSchema = z.object({ id: z.string(), email: z.string(), fullName: z.string() });

const coordinatorSchema = personSchema.extend({
  role: z.literal('coordinator'),
  language: languageSchema,
  lastLoginAt: z.string().nullable(),
  company: z.object({
    id: z.string(),
    name: z.string(),
    taxCode: z.string(),
    legalAddress: z.string(),
    manager: personSchema.omit({ id: true }).nullable(),
  }),
});

export const staffRoleSchema = z.enum(['manager', 'support']);

export const profileSchema = z.discriminatedUnion('role', [
  coordinatorSchema,
  personSchema.extend({ role: z.literal('manager') }),
  personSchema.extend({ role: z.literal('support') }),
]);

export type Profile = z.infer<typeof profileSchema>;
export type Role = Profile['role'];
export type Coordinator = z.infer<typeof coordinatorSchema>;

/** What the sign-up hook answers. Auth passes on its message but not a code. */
export const NOT_REGISTERED_MESSAGE = 'Not a registered coordinator';
