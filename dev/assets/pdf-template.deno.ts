// Writes the module that PDF reports start from: a document with no pages and the fonts embedded,
// and each character's glyph. Embedding them for each report would add a quarter to its CPU time.
// Run with: npx deno run -A -c supabase/functions/deno.json dev/assets/pdf-template.deno.ts
import { PDFDocument, type PDFFont } from 'npm:@cantoo/pdf-lib@2.11.1';

import { embedMontserrat } from './montserrat.deno.ts';
import type { FontMetrics } from '../../supabase/functions/_shared/reports/pdf/typeface.ts';

const document = await PDFDocument.create({ updateMetadata: false });
// pdf-lib reads `features` at each call, so one embedded font can hold both sets of digits.
const features = { tnum: false };
const medium = await embedMontserrat(document, 'Medium', features);
const bold = await embedMontserrat(document, 'Bold', features);

function measureFont(resourceName: string, font: PDFFont, tabularDigits: boolean): FontMetrics {
  features.tnum = tabularDigits;
  const characters = font
    .getCharacterSet()
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => !/[\p{C}\p{M}]/u.test(character));
  return {
    resourceName,
    characters: characters.join(''),
    glyphIds: characters.map((character) => parseInt(font.encodeText(character).asString(), 16)),
    widths: characters.map((character) => font.widthOfTextAtSize(character, 1000)),
  };
}

const metrics = {
  text: measureFont('M', medium, false),
  bold: measureFont('B', bold, false),
  figures: measureFont('M', medium, true),
  boldFigures: measureFont('B', bold, true),
};
const { context } = document;
const resources = context.register(context.obj({ Font: { M: medium.ref, B: bold.ref } }));
const template = await document.saveAsBase64({ addDefaultPage: false, useObjectStreams: false });
const licence = Deno.readTextFileSync('assets/fonts/OFL.txt').replace(/ *\r?\n/g, '\n');

// A module, because a function can be deployed with static files only through Docker.
Deno.writeTextFileSync(
  'supabase/functions/_shared/reports/pdf/template.generated.ts',
  `/*!\n${licence}\n*/
export const TEMPLATE_BASE64 = ${JSON.stringify(template)};
export const RESOURCES_OBJECT_NUMBER = ${resources.objectNumber};
export const FONT_METRICS = ${JSON.stringify(metrics)};
`,
);
