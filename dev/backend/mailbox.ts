import { sql } from './database';

export interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** What the functions have mailed to these addresses, oldest first. */
export function mailTo(...addresses: string[]): Promise<CaughtMail[]> {
  return sql<CaughtMail>('select * from dev.mail where "to" = any ($1) order by id', [addresses]);
}

/** Makes the mail server refuse one address, and returns the way to undo that. */
export async function refuseMailTo(address: string): Promise<() => Promise<unknown>> {
  await sql('insert into dev.refused_addresses values ($1)', [address]);
  return () => sql('delete from dev.refused_addresses where address = $1', [address]);
}
