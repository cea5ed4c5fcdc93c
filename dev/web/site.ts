import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';

import compression from 'compression';
import sirv, { type RequestHandler } from 'sirv';

import { appSettings } from '../backend/project';
import { fingerprint } from '../fingerprint';

export const SITE_DIR = '.local/web';
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

const STAMP_FILE = `${SITE_DIR}/.fingerprint`;
const SOURCES = [
  ...['app', 'assets', 'components', 'context', 'features', 'lib', 'public'],
  ...['app.config.js', 'metro.config.js', 'package-lock.json', 'scripts/build-web.ts'],
  'supabase/functions/_shared/domain',
];

/** Makes the production web build for the local project, unless it is up to date. */
export async function buildSite(): Promise<void> {
  const settings = appSettings();
  const stamp = fingerprint(SOURCES, JSON.stringify(settings));
  if (existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === stamp) return;

  console.log('Building the web app…');
  // Asynchronous, because the mail catcher in this process must keep responding.
  await promisify(execFile)('npm', ['run', 'build:web', '--', SITE_DIR], {
    env: { ...process.env, ...EXPO_ENV, ...settings, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
  writeFileSync(STAMP_FILE, stamp);
}

/** Serves the build as a static host would: compressed, with every route on index.html. */
export async function serveSite(
  port: number,
  { directory = SITE_DIR, compressed = true } = {},
): Promise<Server> {
  const compress = compression(
    compressed ? {} : { filter: () => false },
  ) as unknown as RequestHandler;
  const files = sirv(directory, { single: true, dev: true, etag: true });
  const server = createServer((request, response) =>
    compress(request, response, () => files(request, response)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
