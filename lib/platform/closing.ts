/** A phone gives an app no say in being closed. */
export const askBeforeClosing: (wouldLoseWork: () => boolean) => void = () => undefined;
