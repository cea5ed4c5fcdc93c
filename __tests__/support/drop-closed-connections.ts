import { setImmediate as nextTurn } from 'node:timers/promises';

// Compiling a test file can block the process for longer than the backend keeps a connection
// open. A whole turn of the event loop lets Node see that it has closed, and not send on it.
beforeAll(async () => {
  await nextTurn();
  await nextTurn();
});
