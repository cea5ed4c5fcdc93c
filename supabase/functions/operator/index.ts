import { HANDLERS } from './handlers.ts';
import {
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
} from '../_shared/domain/operator/endpoints.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { requireSecret } from '../_shared/http/caller.ts';
import { readJson, validate } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';

const NAMES = Object.keys(ENDPOINTS) as EndpointName[];

serve(async (request) => {
  requireSecret(request, 'OPERATOR_API_SECRET');

  const { pathname, searchParams } = new URL(request.url);
  const name = NAMES.find(
    (candidate) =>
      ENDPOINTS[candidate].method === request.method &&
      pathname.endsWith(`/operator${ENDPOINTS[candidate].path}`),
  );
  if (!name) throw new Refusal(404, 'unknown_endpoint');

  const endpoint: Endpoint = ENDPOINTS[name];
  const input =
    request.method === 'GET' ? Object.fromEntries(searchParams) : await readJson(request);
  const handle = HANDLERS[name] as (input: unknown) => Promise<unknown>;
  return handle(validate(endpoint.input, input));
});
