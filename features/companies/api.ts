import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';

const companiesSchema = z.array(
  z.object({ id: z.string(), name: z.string(), taxCode: z.string() }),
);

export function fetchManagedCompanies(): Promise<z.infer<typeof companiesSchema>> {
  return rpc('list_managed_companies', {}, companiesSchema);
}
