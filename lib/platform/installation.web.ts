/** Registers the service worker that lets the site reload offline. */
export function keepInstalled(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without it, as in a private window, the site still works online.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
