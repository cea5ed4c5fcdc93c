import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone's keyboard, Enter starts a new line. */
export const isSendKey: (event: TextInputKeyPressEvent) => boolean = () => false;
