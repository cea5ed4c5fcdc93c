import { type Command, Option } from 'commander';

import type { EndpointInput } from '@domain/operator/endpoints';
import { listedEsimStateSchema } from '@domain/operator/esim';

import { connect, fetchAll } from '../connection';
import { groupedCode } from '../files/values';
import { counted, report } from '../progress';

interface ListOptions extends Pick<EndpointInput<'listEsims'>, 'state'> {
  company?: string;
  json?: boolean;
}

async function list({ state, company, json }: ListOptions): Promise<void> {
  const rows = await fetchAll((page) =>
    connect()('listEsims', { ...page, state, companyRef: company }),
  );
  if (json) return report(JSON.stringify(rows, null, 2));
  for (const { id, companyRef, msisdn, eid, operationId } of rows) {
    report(`${id}  ${companyRef}  ${msisdn}  EID ${eid}  operation ${operationId}`);
  }
  report(`${counted(rows.length, 'activation')} ${state}.`);
}

export function addEsimCommands(program: Command): void {
  const esim = program
    .command('esim')
    .description('list eSIM activations, or report one installed');
  esim
    .command('list')
    .description('show the codes to register (pending) or to cancel (voided)')
    .addOption(
      new Option('--state <state>')
        .choices(listedEsimStateSchema.unwrap().options)
        .default('pending'),
    )
    .option('--company <ref>', 'of one company')
    .option('--json', 'as JSON, with the secret matching ids')
    .action(list);
  esim
    .command('installed')
    .description("make an installed eSIM the line's SIM")
    .argument('<id>', 'the activation')
    .requiredOption('--iccid <digits>', "the new profile's ICCID")
    .action(async (id: string, options: { iccid: string }) => {
      const iccid = groupedCode(options.iccid, {});
      const { changed } = await connect()('reportEsimInstalled', { id, iccid });
      report(changed > 0 ? 'The line is now on this eSIM.' : 'This was already reported.');
    });
}
