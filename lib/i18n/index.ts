export { type Format, useFormat } from './format';
export { chooseLanguage, restoreLanguage, useLanguage } from './language';
export { useCommonStrings } from './locales';
export { defineStrings } from './strings';
