import type { Api } from '../backend/api';

export interface DemoTools {
  /** A real session of one of the people in cast.ts. */
  as: (person: { email: string }) => Promise<Api>;
  /** Completes the demo companies' pending operations, or fails them with a reason. */
  settle: (error?: string) => Promise<void>;
}

/** One feature's share of the demo. */
export interface DemoPart {
  /** Runs once, after the companies, their lines and their ledgers are in. */
  load: (tools: DemoTools) => Promise<void>;
  /** Plays the operator, through its API alone. Runs every few seconds. */
  simulate?: () => Promise<void>;
}
