import { constants, setPriority } from 'node:os';

import { buildSite } from './site';

// The tests that run meanwhile have timeouts, so they get the CPU first.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
void buildSite();
