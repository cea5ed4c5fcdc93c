import {
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
  ENDPOINTS,
} from '@domain/operator/endpoints';
import { Refusal, refusalBodySchema } from '@domain/refusal';

export type OperatorClient = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
) => Promise<EndpointOutput<Name>>;

export function createOperatorClient(projectUrl: string, secret: string): OperatorClient {
  return async <Name extends EndpointName>(name: Name, input: EndpointInput<Name>) => {
    const { method, path, output }: Endpoint = ENDPOINTS[name];
    const url = new URL(`/functions/v1/operator${path}`, projectUrl);
    if (method === 'GET') {
      for (const [key, value] of Object.entries(input)) {
        if (value !== undefined) url.searchParams.set(key, String(value));
      }
    }
    const response = await fetch(url.href, {
      method,
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
      body: method === 'POST' ? JSON.stringify(input) : undefined,
    }).catch((error: Error) => {
      throw new Refusal(0, 'unreachable', { cause: error.cause });
    });
    const body: unknown = await response.json().catch(() => null);
    if (response.ok && body) return output.parse(body) as EndpointOutput<Name>;
    const error = refusalBodySchema.safeParse(body).data?.error;
    throw new Refusal(response.status, error?.code ?? 'server_error', error?.details);
  };
}
