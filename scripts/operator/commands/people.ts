import { type Command, Option } from 'commander';

import { type Language, languageSchema } from '@domain/language';
import { type Role, staffRoleSchema } from '@domain/profile';

import { connect } from '../connection';
import { report } from '../progress';

function registerCommand(group: Command): Command {
  return group
    .command('register')
    .description('let a person sign in, or correct their details')
    .argument('<email>')
    .requiredOption('--name <name>', 'full name');
}

function reportRegistered(email: string, { created }: { created: boolean }): void {
  report(created ? `Registered ${email}.` : `${email} was already registered, and is up to date.`);
}

function addRevokeCommand(group: Command, endpoint: 'revokeCoordinator' | 'revokeStaff'): void {
  group
    .command('revoke')
    .description("end a person's access at once")
    .argument('<email>')
    .action(async (email: string) => {
      const { revoked } = await connect()(endpoint, { email });
      report(revoked ? `Revoked ${email}.` : `${email} was already revoked.`);
    });
}

export function addPeopleCommands(program: Command): void {
  const coordinator = program.command('coordinator').description('register or revoke coordinators');
  registerCommand(coordinator)
    .requiredOption('--company <ref>', "the company's ref")
    .addOption(
      new Option('--language <code>', 'of their first mail').choices(languageSchema.options),
    )
    .action(
      async (email: string, options: { name: string; company: string; language?: Language }) => {
        const { name: fullName, company: companyRef, language } = options;
        const person = { email, fullName, companyRef, language };
        reportRegistered(email, await connect()('registerCoordinator', person));
      },
    );
  addRevokeCommand(coordinator, 'revokeCoordinator');

  const staff = program.command('staff').description('register or revoke managers and support');
  registerCommand(staff)
    .addOption(new Option('--role <role>').choices(staffRoleSchema.options).makeOptionMandatory())
    .action(
      async (email: string, options: { name: string; role: Exclude<Role, 'coordinator'> }) => {
        const person = { email, fullName: options.name, role: options.role };
        reportRegistered(email, await connect()('registerStaff', person));
      },
    );
  addRevokeCommand(staff, 'revokeStaff');
}
