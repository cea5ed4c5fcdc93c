import { existsSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { program } from 'commander';

import { addDoctorCommand } from './commands/doctor';
import { addEsimCommands } from './commands/esim';
import { addLoadCommand } from './commands/load';
import { addOperationCommands } from './commands/operations';
import { addPeopleCommands } from './commands/people';
import { explain } from './errors';
import { openApiFile } from './openapi';
import { clearProgress, report } from './progress';

const HELP = `
Settings, from the environment or .env:
  EXPO_PUBLIC_SUPABASE_URL  the project's address
  OPERATOR_API_SECRET       the secret of its operator function
The doctor also reads EXPO_PUBLIC_SUPABASE_ANON_KEY and APP_URL.

A first company:
  npm run operator -- load docs/examples/company
  npm run operator -- coordinator register <email> --name "Oksana Hnatiuk" --company C-1001`;

const OPENAPI_PATH = resolve('docs/openapi.json');

if (existsSync('.env')) process.loadEnvFile('.env');
// npm runs scripts from the project's root, but paths are typed from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');

program
  .name('npm run operator --')
  .description("Brings the operator's data into Liniya and settles what coordinators ask for.")
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('after', HELP);

addLoadCommand(program);
addPeopleCommands(program);
addOperationCommands(program);
addEsimCommands(program);
addDoctorCommand(program);

program
  .command('openapi')
  .description("write the API's OpenAPI file")
  .argument('[file]', 'docs/openapi.json if left out')
  .action((file: string = OPENAPI_PATH) => {
    writeFileSync(file, openApiFile());
    report(`Wrote ${file}.`);
  });

program.parseAsync().catch((error: unknown) => {
  clearProgress();
  console.error(explain(error));
  process.exitCode = 1;
});
