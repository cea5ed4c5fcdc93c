/** A browser tab has a title and a language. A phone screen has neither. */
export const describePage: (title: string, language: string) => void = () => undefined;
