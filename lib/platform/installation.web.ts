import throttle from 'lodash/throttle';

import { watchWork } from './work-in-progress.web';

const CHECK_EVERY_MS = 15 * 60_000;
const CHECK_AT_MOST_EVERY_MS = 60_000;
const LOOK_FOR_A_PAUSE_MS = 500;

function checkForReleases(registration: ServiceWorkerRegistration): void {
  // A check fails offline, and the next one makes up for it.
  const check = throttle(
    () => void registration.update().catch(() => undefined),
    CHECK_AT_MOST_EVERY_MS,
  );
  const checkIfShown = (): void => (document.hidden ? undefined : check());
  setInterval(checkIfShown, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', checkIfShown);
  window.addEventListener('online', checkIfShown);
}

function takeUpReleases(registration: ServiceWorkerRegistration, isAtWork: () => boolean): void {
  let running = registration.active;
  const timer = setInterval(() => {
    running ??= registration.active;
    // Another tab may have been the one to call the new release in.
    const outdated = registration.active !== running;
    if (!(outdated || registration.waiting) || isAtWork()) return;
    if (outdated) {
      clearInterval(timer);
      location.reload();
    } else {
      registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
    }
  }, LOOK_FOR_A_PAUSE_MS);
}

/**
 * Registers the service worker that lets the site reload offline, and moves to a new release at
 * the first moment when a reload loses nothing.
 */
export function keepInstalled(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const isAtWork = watchWork();
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => {
      takeUpReleases(registration, isAtWork);
      checkForReleases(registration);
    })
    // Without it, as in a private window, the site still works online.
    .catch(() => undefined);
}
