import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { PORTS } from '../ports';
import { sql } from './database';
import { localProject } from './project';

const TAKE_OVER_MS = 1000;

async function keep(message: Buffer): Promise<void> {
  const { to, subject, text, html } = await PostalMime.parse(message);
  const address = to?.[0]?.address;
  const refused = await sql('select from dev.refused_addresses where address = $1', [address]);
  if (refused.length > 0) throw new Error('This mailbox takes no mail at present');
  await sql('insert into dev.mail ("to", subject, text, html) values ($1, $2, $3, $4)', [
    address,
    subject,
    text,
    html,
  ]);
}

/** A real SMTP server for the functions' mail, until this process ends. mailbox.ts reads from it. */
export function startMailCatcher(port = PORTS.smtp): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      void buffer(stream)
        .then(keep)
        .then(() => done(), done),
  });
  return new Promise((resolve) => {
    server.on('error', (error: NodeJS.ErrnoException) => {
      // The demo and the tests share one catcher: whichever is left takes the port.
      if (error.code === 'EADDRINUSE')
        setTimeout(() => void startMailCatcher(port), TAKE_OVER_MS).unref();
      resolve();
    });
    // The stock CLI runs functions in a container, which cannot reach the host's loopback on Linux.
    const host = localProject().mailpitUrl ? '0.0.0.0' : '127.0.0.1';
    server.listen(port, host, resolve).unref();
  });
}
