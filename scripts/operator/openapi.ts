import { z } from 'zod';

import { type Endpoint, ENDPOINTS } from '@domain/operator/endpoints';
import { refusalBodySchema } from '@domain/refusal';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const REFUSALS = {
  401: 'The secret is missing or wrong.',
  422: 'Nothing was stored. `details.issues` names up to 20 rows (from 1) and fields.',
  default: 'Another refusal, named by `code`.',
};

function toSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}

const asJson = (schema: JsonSchema): object => ({ content: { 'application/json': { schema } } });

function describeInput({ method, input }: Endpoint): object {
  const schema = toSchema(input, 'input');
  if (method === 'POST') return { requestBody: { required: true, ...asJson(schema) } };
  return {
    parameters: Object.entries(schema.properties ?? {}).map(([name, property]) => ({
      name,
      in: 'query',
      required: schema.required?.includes(name) ?? false,
      schema: property,
    })),
  };
}

/** The text of docs/openapi.json. */
export function openApiFile(): string {
  const refusals = Object.entries(REFUSALS).map(([status, description]): [string, object] => [
    status,
    { description, ...asJson({ $ref: '#/components/schemas/Refusal' }) },
  ]);
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method.toLowerCase()]: {
        operationId,
        summary: endpoint.summary,
        ...describeInput(endpoint),
        responses: {
          200: { description: 'Done.', ...asJson(toSchema(endpoint.output, 'output')) },
          ...Object.fromEntries(refusals),
        },
      },
    };
  }

  const document = {
    openapi: '3.1.0',
    info: {
      title: 'Liniya operator API',
      version: '1.0.0',
      description:
        'Amounts are whole kopecks. A batch is stored whole or not at all, and every call is safe to repeat.',
    },
    servers: [
      {
        url: 'https://{project}.supabase.co/functions/v1/operator',
        variables: { project: { default: 'your-project-ref' } },
      },
    ],
    security: [{ operatorSecret: [] }],
    paths,
    components: {
      schemas: { Refusal: toSchema(refusalBodySchema, 'output') },
      securitySchemes: {
        operatorSecret: { type: 'http', scheme: 'bearer', description: 'OPERATOR_API_SECRET' },
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
