import { hasUnsaved } from '../data/unsaved';

/** A dialog, or the bar that acts on ticked lines. */
const UNFINISHED = '[aria-modal], [role=toolbar]';
const TEXT_FIELD = 'textarea, input:not([role=searchbox])';

const currentSection = (): string | undefined => location.pathname.split('/')[1];

/** Starts watching the page. Returns the way to ask whether a reload would interrupt someone. */
export function watchWork(): () => boolean {
  // A wizard's step or a chosen file shows in no field, so any use of the open section counts.
  let usedSection: string | undefined;
  let typedIn: HTMLInputElement[] = [];

  function note({ type, target }: Event): void {
    usedSection = currentSection();
    const field = target as HTMLInputElement;
    if (type === 'input' && field.matches(TEXT_FIELD)) {
      typedIn = [field, ...typedIn.filter((it) => it !== field && it.isConnected)];
    }
  }
  for (const type of ['pointerdown', 'keydown', 'wheel', 'input']) {
    document.addEventListener(type, note, { capture: true, passive: true });
  }

  return () =>
    hasUnsaved() ||
    usedSection === currentSection() ||
    // A section that was left stays in the page, with whatever was typed or ticked there.
    typedIn.some((field) => field.isConnected && field.value !== '') ||
    document.querySelector(UNFINISHED) !== null;
}
