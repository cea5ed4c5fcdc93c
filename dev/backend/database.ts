import once from 'lodash/once';
import { Pool, type QueryResultRow } from 'pg';

import { localProject } from './project';

const getPool = once((): Pool => {
  const pool = new Pool({ connectionString: localProject().databaseUrl, allowExitOnIdle: true });
  // A database reset closes idle connections. The pool opens new ones for the next query.
  return pool.on('error', () => undefined);
});

/** Straight to PostgreSQL, for what no API offers: moving a clock back, or looking behind it. */
export async function sql<Row extends QueryResultRow>(
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await getPool().query<Row>(text, values)).rows;
}
