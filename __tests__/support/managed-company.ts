import { createHash } from 'node:crypto';

import { createCompany } from '@/dev/fixtures/company';
import { createStaff } from '@/dev/fixtures/people';

import { apiAs } from './api';

/** A company with a manager of its own, and the backend as each side sees it. */
export async function managedCompany(options = {}) {
  const managerEmail = await createStaff('manager');
  const company = await createCompany({ managerEmail, ...options });
  const [api, manager] = await Promise.all([apiAs(company.email), apiAs(managerEmail)]);
  return { company, managerEmail, api, manager };
}

export async function fileRequest(api, fields = {}) {
  const request = {
    type: 'other',
    fields: { topic: 'Copy of the contract' },
    description: 'Ours is lost.',
  };
  return (await api.write('fileRequest', { ...request, ...fields })).id;
}

/** A stored file's bytes, or null if this person cannot read it. */
export async function storedBytes({ client }, bucket, path) {
  const { data } = await client.storage.from(bucket).createSignedUrl(path, 60);
  return data && Buffer.from(await (await fetch(data.signedUrl)).arrayBuffer());
}

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** The six digits that are `step` away from a code. */
export const wrongCode = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
