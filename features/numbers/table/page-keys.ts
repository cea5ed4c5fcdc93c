import type { OnKey } from './key-press';

/** React Native reports keys only from text fields, so a tablet works the table by touch. */
export const listenForKeys: (onKey: OnKey) => () => void = () => () => undefined;

export const focusById: (id: string) => void = () => undefined;
