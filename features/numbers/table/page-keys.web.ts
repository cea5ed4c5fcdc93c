import type { KeyPress, OnKey } from './key-press';

// By position as well, since a Ukrainian layout puts other characters on these two keys.
function keyOf({ key, code, ctrlKey, metaKey, altKey }: KeyboardEvent): string | null {
  if (altKey) return null;
  if (ctrlKey || metaKey) return key === 'a' || code === 'KeyA' ? 'SelectAll' : null;
  return code === 'Slash' ? '/' : key;
}

function placeOf(target: Element): KeyPress['place'] {
  if (target.closest('[role=grid]')) return 'table';
  return target.closest('[role=complementary]') ? 'detail' : 'page';
}

/** Hears the keys pressed outside text fields and dialogs. Returns the way to stop. */
export function listenForKeys(onKey: OnKey): () => void {
  function hear(event: KeyboardEvent): void {
    const target = event.target as Element;
    const key = keyOf(event);
    if (!key || target.closest('input, textarea') || document.querySelector('[aria-modal]')) return;
    if (onKey({ key, shift: event.shiftKey, place: placeOf(target) })) event.preventDefault();
  }
  document.body.addEventListener('keydown', hear);
  return () => document.body.removeEventListener('keydown', hear);
}

export function focusById(id: string): void {
  document.getElementById(id)?.focus({ preventScroll: true });
}
