import { readFileSync } from 'node:fs';

import { NOT_REGISTERED_MESSAGE } from '@domain/profile';

import { LOCAL_SECRETS } from './backend/project';
import { DEMO_COMPANIES } from './demo/cast';
import { filesUnder } from './fingerprint';
import { SITE_DIR } from './web/site';

const BUNDLES = [
  SITE_DIR,
  ...['ios', 'android'].map((os) => `.local/native/_expo/static/js/${os}`),
];

const holdsAny = (values: string[]) => (text: string) => values.some((it) => text.includes(it));

const FORBIDDEN: Record<string, (text: string) => boolean> = {
  'a secret key': (text) => /sb_secret_[\w-]{8}/.test(text),
  'a service-role key': (text) =>
    (text.match(/(?<=\.)eyJ[\w-]+/g) ?? []).some((claims) =>
      Buffer.from(claims, 'base64url').includes('service_role'),
    ),
  "a function's secret": holdsAny(Object.values(LOCAL_SECRETS)),
  'a test login': holdsAny(['@liniya.test']),
  'demo data': holdsAny(Object.values(DEMO_COMPANIES).flatMap(({ ref, name }) => [ref, name])),
};

function faultsIn(folder: string): string[] {
  const files = filesUnder(folder).map((path) => ({ path, text: readFileSync(path, 'utf8') }));
  if (!files.some(({ text }) => text.includes(NOT_REGISTERED_MESSAGE))) {
    return [`${folder} holds no readable bundle of the app`];
  }
  return Object.entries(FORBIDDEN).flatMap(([what, isIn]) =>
    files.filter(({ text }) => isIn(text)).map(({ path }) => `${path} holds ${what}`),
  );
}

const faults = BUNDLES.flatMap(faultsIn);
console.log(faults.join('\n') || 'No bundle holds a secret, a test login or demo data.');
process.exitCode = faults.length > 0 ? 1 : 0;
