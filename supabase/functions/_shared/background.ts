interface Runtime {
  EdgeRuntime?: { waitUntil: (work: Promise<unknown>) => void };
}

/** Lets work go on after the reply. Nobody is left to hear of its failure, so that is logged. */
export function inBackground(work: Promise<unknown>): void {
  const settled = work.catch(console.error);
  (globalThis as Runtime).EdgeRuntime?.waitUntil(settled);
}
