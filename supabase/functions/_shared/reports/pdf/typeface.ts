import { Buffer } from 'node:buffer';

import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import * as fontkit from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';

import { MONTSERRAT } from './montserrat.generated.ts';

fontkit.registerFormat(TTFFont);

const AFTER_HYPHEN = /(?<=\p{L}-)(?=\p{L})/u;

/** One line of text, ready for a content stream. Its width is at a size of 1. */
export interface Run {
  hex: string;
  width: number;
}

/** A font that asks the library about each character once, which is what makes long tables quick. */
export class Typeface {
  private readonly known: Set<number>;
  private readonly glyphs = new Map<string, Run>();

  constructor(
    readonly key: string,
    readonly font: PDFFont,
  ) {
    this.known = new Set(font.getCharacterSet());
  }

  run(text: string): Run {
    const codes: string[] = [];
    let width = 0;
    for (const character of text.normalize()) {
      const glyph = this.glyphs.get(character) ?? this.learn(character);
      codes.push(glyph.hex);
      width += glyph.width;
    }
    // join returns a flat string. One built with += would be traversed again at every use.
    return { hex: codes.join(''), width };
  }

  /**
   * Breaks at spaces and after hyphens, and inside a word only if it is wider than `overrun` whole
   * lines. The caller sets a line that overruns smaller.
   */
  wrap(text: string, maxWidth: number, overrun = 1): Run[] {
    const whole = this.run(text);
    if (whole.width <= maxWidth) return [whole];

    const space = this.run(' ');
    const lines: Run[] = [];
    const append = (run: Run, gap?: Run): void => {
      const line = lines.at(-1);
      const width = (gap?.width ?? 0) + run.width;
      if (!line || line.width + width > maxWidth) return void lines.push(run);
      line.hex += (gap?.hex ?? '') + run.hex;
      line.width += width;
    };
    for (const word of text.normalize().split(/[ \t\r\n]+/)) {
      const runs = word.split(AFTER_HYPHEN).flatMap((part) => {
        const run = this.run(part);
        return run.width <= maxWidth * overrun ? run : [...part].map((letter) => this.run(letter));
      });
      runs.forEach((piece, index) => append(piece, index === 0 ? space : undefined));
    }
    return lines;
  }

  private learn(character: string): Run {
    const drawn = this.standIn(character);
    const glyph = {
      hex: this.font.encodeText(drawn).asString(),
      width: this.font.widthOfTextAtSize(drawn, 1),
    };
    this.glyphs.set(character, glyph);
    return glyph;
  }

  /** What the font lacks is drawn without its accent, or else as a question mark. */
  private standIn(character: string): string {
    const drawable = [character, character.normalize('NFKD').charAt(0)].find((candidate) =>
      this.known.has(candidate.codePointAt(0) ?? 0),
    );
    if (drawable) return drawable;
    if (/\s/.test(character)) return ' ';
    return /[\p{C}\p{M}]/u.test(character) ? '' : '?';
  }
}

/** The figure faces have digits of one width, so that amounts line up, and narrow spaces. */
export type Typefaces = Record<'text' | 'bold' | 'figures' | 'boldFigures', Typeface>;

export async function embedTypefaces(document: PDFDocument): Promise<Typefaces> {
  document.registerFontkit(fontkit);
  async function embed(key: string, base64: string, tnum: boolean): Promise<Typeface> {
    const options = { subset: true, features: { tnum } };
    return new Typeface(key, await document.embedFont(Buffer.from(base64, 'base64'), options));
  }
  return {
    text: await embed('T', MONTSERRAT.Medium, false),
    bold: await embed('B', MONTSERRAT.Bold, false),
    figures: await embed('F', MONTSERRAT.Medium, true),
    boldFigures: await embed('G', MONTSERRAT.Bold, true),
  };
}
