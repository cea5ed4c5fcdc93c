import type { Health } from '@domain/operator/health';

import { addressSetting } from '../settings';
import { probe } from './probe';

const PAGE_HEADERS = {
  'Cache-Control': /no-cache|no-store|max-age=0/,
  'Content-Security-Policy': /frame-ancestors/,
  'X-Content-Type-Options': /nosniff/,
};

const siteOrigin = (): string => new URL(addressSetting('APP_URL')).origin;

export async function checkSite(): Promise<string[]> {
  const page = new URL('/sign-in/confirm', siteOrigin());
  const response = await probe(page);
  if (!response.ok || !(await response.text()).includes('/_expo/static/')) {
    return [`${page.href} is not the app. Serve index.html at every address that is not a file.`];
  }
  return Object.entries(PAGE_HEADERS)
    .filter(([name, wanted]) => !wanted.test(response.headers.get(name) ?? ''))
    .map(([name]) => `Set the ${name} header as docs/examples/nginx.conf does.`);
}

export function checkMailLinks({ appUrl }: Health): string[] {
  return appUrl?.replace(/\/$/, '') === siteOrigin()
    ? []
    : [`They lead to ${appUrl || 'no site'}. Set the secret APP_URL to ${siteOrigin()}.`];
}
