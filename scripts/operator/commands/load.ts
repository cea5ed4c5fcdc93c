import { type Command, InvalidArgumentError, Option } from 'commander';

import { connect } from '../connection';
import { explain, InputError } from '../errors';
import { type FeedFile, findFiles, KIND_NAMES } from '../files/find';
import { FILE_KINDS } from '../files/kinds';
import { FILE_LIMITS, readFeeds, type ReadOptions } from '../files/read';
import { sendFeed } from '../files/send';
import { instant } from '../files/times';
import { counted, report, showProgress } from '../progress';

interface LoadOptions extends ReadOptions {
  as?: string;
  check?: boolean;
  print?: boolean;
}

const COLUMNS_HELP = `
A file's name starts with what it holds, as transactions-2026-03.csv. Amounts are hryvnias, and
times are Kyiv's unless they name a zone. A file holds at most ${FILE_LIMITS.megabytes} MB and ${counted(FILE_LIMITS.rows, 'row')}.

Columns:
${Object.entries(FILE_KINDS)
  .map(([name, { columns }]) => `  ${name}: ${Object.keys(columns).join(', ')}`)
  .join('\n')}`;

function parseReadAt(value: string): string {
  try {
    return value === 'now' ? new Date().toISOString() : instant(value.trim(), {});
  } catch (error) {
    throw new InvalidArgumentError(explain(error));
  }
}

/** Returns the number of rows. They are not kept: together, the files may not fit in memory. */
async function checkAll(files: FeedFile[], options: ReadOptions): Promise<number> {
  const problems: string[] = [];
  let rowCount = 0;
  for (const file of files) {
    showProgress(`Checking ${file.path}`);
    try {
      for (const feed of await readFeeds(file, options)) rowCount += feed.rows.length;
    } catch (error) {
      problems.push(explain(error));
    }
  }
  if (problems.length > 0) throw new InputError([...problems, 'Nothing was sent.'].join('\n'));
  return rowCount;
}

async function load(paths: string[], options: LoadOptions): Promise<void> {
  const operator = options.check || options.print ? null : connect();
  const files = findFiles(paths, options.as);
  const rowCount = await checkAll(files, options);
  if (options.check) {
    return report(
      `No problems in ${counted(rowCount, 'row')} of ${counted(files.length, 'file')}.`,
    );
  }
  // A later `--read-at now` would mark the same rows as fresh and overwrite newer changes.
  if (operator && options.readAt) {
    report(`To load these files again, pass --read-at ${options.readAt}.`);
  }
  for (const file of files) {
    for (const feed of await readFeeds(file, options)) {
      if (operator) await sendFeed(operator, file.kind, feed);
      else for (const { fields } of feed.rows) report(JSON.stringify(fields));
    }
  }
}

export function addLoadCommand(program: Command): void {
  program
    .command('load')
    .description('check CSV or XLSX files, then send them in the right order')
    .argument('<paths...>', 'files, or folders of them')
    .addOption(
      new Option('--as <kind>', 'what the files hold, whatever their names').choices(KIND_NAMES),
    )
    .option('--read-at <time>', 'when lines with no readAt were read, or "now"', parseReadAt)
    .addOption(
      new Option('--decimal <mark>', 'settles values such as 1,234').choices(['comma', 'point']),
    )
    .addOption(
      new Option('--slash-dates <order>', 'settles dates such as 01/02/2026').choices([
        'day-first',
        'month-first',
      ]),
    )
    .option('--ignore-extra-columns', 'pass over columns with unknown headings')
    .addOption(new Option('--check', 'check the files and send nothing').conflicts('print'))
    .option('--print', "print each row as the API's JSON and send nothing")
    .addHelpText('after', COLUMNS_HELP)
    .action(load);
}
