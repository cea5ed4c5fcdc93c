import { htmlEscape } from 'escape-goat';

export const XML_HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

// A workbook spells a character that XML forbids as _x0007_, and so the underscore of a text that
// itself looks like that.
const UNWRITABLE = /[^\t\n -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;

export function escapeText(text: string): string {
  return htmlEscape(text).replace(
    UNWRITABLE,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function element(
  tag: string,
  attributes: Record<string, string | number>,
  innerXml = '',
): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${name}="${htmlEscape(String(value))}"`,
  );
  return `<${tag}${pairs.join('')}${innerXml ? `>${innerXml}</${tag}>` : '/>'}`;
}
