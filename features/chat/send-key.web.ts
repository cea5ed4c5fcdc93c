import type { TextInputKeyPressEvent } from 'react-native';

/** Enter sends and Shift+Enter starts a new line. A touch keyboard has only Enter for that. */
export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && !matchMedia('(pointer: coarse)').matches;
}
