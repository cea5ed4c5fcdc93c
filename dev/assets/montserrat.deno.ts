import type { PDFDocument, PDFFont } from 'npm:@cantoo/pdf-lib@2.11.1';
import * as fontkit from 'npm:fontkit@3.1.1';

export function embedMontserrat(
  document: PDFDocument,
  weight: 'Medium' | 'Bold',
  features?: { tnum: boolean },
): Promise<PDFFont> {
  document.registerFontkit(fontkit);
  const bytes = Deno.readFileSync(`assets/fonts/Montserrat-${weight}.ttf`);
  return document.embedFont(bytes, { subset: true, features });
}
