import { observable } from '@legendapp/state';

export interface Toast {
  text: string;
  tone: 'success' | 'danger' | 'neutral';
}

const SHOWN_MS = 5000;

export const toast$ = observable<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  toast$.set(null);
}

export function showToast(text: string, tone: Toast['tone'] = 'success'): void {
  clearTimeout(timer);
  toast$.set({ text, tone });
  timer = setTimeout(hideToast, SHOWN_MS);
}
