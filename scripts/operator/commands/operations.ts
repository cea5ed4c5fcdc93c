import type { Command } from 'commander';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { formatMoment } from '@domain/kyiv-time';
import type { PendingOperation } from '@domain/operator/endpoints';
import { MAX_FEED_ROWS } from '@domain/operator/fields';

import { connect, fetchAll } from '../connection';
import { InputError } from '../errors';
import { counted, report } from '../progress';

type Result = { state: 'done' } | { state: 'failed'; error: string };

function fetchPending(companyRef?: string): Promise<PendingOperation[]> {
  return fetchAll((page) => connect()('listOperations', { ...page, companyRef }));
}

async function list({ company, json }: { company?: string; json?: boolean }): Promise<void> {
  const pending = await fetchPending(company);
  if (json) return report(JSON.stringify(pending, null, 2));

  const batches = groupBy(pending, ({ batchId, companyRef, requestedBy, createdAt }) =>
    [`Batch ${batchId}`, companyRef, requestedBy, formatMoment(createdAt, Date.now(), 'en')].join(
      '  ',
    ),
  );
  for (const [heading, operations] of Object.entries(batches)) {
    report(heading);
    for (const { id, msisdn, type, payload } of operations) {
      report(`  ${id}  ${msisdn}  ${type}  ${JSON.stringify(payload)}`);
    }
  }
  report(`${counted(pending.length, 'operation')} pending.`);
}

async function idsOfBatch(batchId: string): Promise<string[]> {
  const operations = (await fetchPending()).filter((it) => it.batchId === batchId.toLowerCase());
  if (operations.length === 0) throw new InputError('No pending operation is in this batch.');
  return operations.map((operation) => operation.id);
}

async function settle(named: string[], batchId: string | undefined, result: Result): Promise<void> {
  const ids = [...named, ...(batchId ? await idsOfBatch(batchId) : [])];
  if (ids.length === 0) throw new InputError('Name the operations by id, or pass --batch.');

  const problems: string[] = [];
  let settled = 0;
  for (const part of chunk(ids, MAX_FEED_ROWS)) {
    const rows = part.map((id) => ({ id, ...result }));
    const outcome = await connect()('settleOperations', { rows });
    settled += outcome.settled;
    problems.push(
      ...outcome.notFound.map((id) => `${id}: No such operation.`),
      ...outcome.settledOtherwise.map((id) => `${id}: Already settled with the other result.`),
    );
  }
  report(`Marked ${counted(settled, 'operation')} as ${result.state}.`);
  if (problems.length > 0) throw new InputError(problems.join('\n'));
}

export function addOperationCommands(program: Command): void {
  const operations = program.command('operations').description('list and settle line changes');
  const settleCommand = (name: string): Command =>
    operations
      .command(name)
      .argument('[ids...]')
      .option('--batch <id>', 'every pending operation of a batch');

  operations
    .command('list')
    .description('show what is pending, oldest first')
    .option('--company <ref>', 'of one company')
    .option('--json', 'with every field, as JSON')
    .action(list);
  settleCommand('complete')
    .description('confirm changes that the network has made')
    .action((ids: string[], { batch }: { batch?: string }) =>
      settle(ids, batch, { state: 'done' }),
    );
  settleCommand('fail')
    .description('refuse changes')
    .requiredOption('--reason <text>', 'shown to the coordinator as written')
    .action((ids: string[], { batch, reason }: { batch?: string; reason: string }) =>
      settle(ids, batch, { state: 'failed', error: reason }),
    );
}
