import { Client, type QueryResultRow } from 'pg';

import { localProject } from './project';

/** Straight to PostgreSQL, for what no API offers: moving a clock back, or looking behind it. */
export async function sql<Row extends QueryResultRow>(
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: localProject().databaseUrl });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}
