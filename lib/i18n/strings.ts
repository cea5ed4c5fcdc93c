import { i18n, useLanguage } from './language';

interface Strings {
  [key: string]: string | Strings;
}

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type KeyIn<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeyIn<Tree[Key]>}`;
}[keyof Tree & string];

/** The English keys, with the two further plural forms that Ukrainian has. */
export type InUkrainian<Tree> = {
  [
    Key in keyof Tree as Key extends `${infer Base}_other` ? `${Base}_${'few' | 'many'}` : Key
  ]: Tree[Key] extends string ? string : InUkrainian<Tree[Key]>;
};

export type Translate<Tree> = (
  key: KeyIn<Tree>,
  values?: Record<string, string | number>,
) => string;

/**
 * Registers a feature's strings and returns the hook that reads them. A key missing from either
 * language is a type error. What stands under `errors` words the refusal with that code, app-wide.
 */
export function defineStrings<Tree extends Strings>(
  namespace: string,
  strings: { en: Tree; uk: InUkrainian<NoInfer<Tree>> },
): () => Translate<Tree> {
  for (const [language, tree] of Object.entries(strings)) {
    i18n.addResourceBundle(language, namespace, tree);
    if ('errors' in tree) i18n.addResourceBundle(language, 'errors', tree.errors);
  }
  const translators = { en: i18n.getFixedT('en', namespace), uk: i18n.getFixedT('uk', namespace) };
  return function useStrings() {
    return translators[useLanguage()] as Translate<Tree>;
  };
}
