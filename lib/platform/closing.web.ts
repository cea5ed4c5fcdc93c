export function askBeforeClosing(wouldLoseWork: () => boolean): void {
  window.addEventListener('beforeunload', (event) => {
    if (wouldLoseWork()) event.preventDefault();
  });
}
