import { readdirSync, readFileSync } from 'node:fs';

import { ENDPOINTS } from '@domain/operator/endpoints';

import { FILE_KINDS } from './files/kinds';
import { locateColumns } from './files/rows';
import { openApiFile } from './openapi';

test('docs/openapi.json is what `npm run operator -- openapi` writes', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(JSON.parse(openApiFile()));
});

test.each(Object.entries(FILE_KINDS))('a file of %s can hold every field of the API', (_, kind) => {
  const fields = (kind.row.options ?? [kind.row]).flatMap(({ shape }) => Object.keys(shape));
  const filled = locateColumns(kind, []).map(({ path }) => path.split('.')[0]);
  expect(new Set(filled)).toEqual(new Set(fields));
});

test('every endpoint is reached by a kind of file or by a command', () => {
  const folder = `${__dirname}/commands`;
  const commands = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
  const fed = Object.values(FILE_KINDS).map((kind) => kind.endpoint);
  const isReached = (name) => fed.includes(name) || commands.join().includes(`'${name}'`);
  expect(Object.keys(ENDPOINTS).filter((name) => !isReached(name))).toEqual([]);
});
