export interface KeyPress {
  /** As KeyboardEvent names it, or SelectAll. */
  key: string;
  shift: boolean;
  /** Where the focus is. */
  place: 'table' | 'detail' | 'page';
}

/** Returns whether it used the key. */
export type OnKey = (press: KeyPress) => boolean;
