import { FONT_METRICS } from './template.generated.ts';

const AFTER_HYPHEN = /(?<=\p{L}-)(?=\p{L})/u;

/** `glyphIds` and `widths` follow `characters`, which is sorted. Widths are at a size of 1000. */
export interface FontMetrics {
  resourceName: string;
  characters: string;
  glyphIds: number[];
  widths: number[];
}

/** One line of text, encoded for a content stream. Its width is at a size of 1. */
export interface Run {
  /** The content of a PDF string, one character a byte. */
  codes: string;
  width: number;
}

/** Two bytes, escaped. A hexadecimal string would double the size of the file. */
function encodeGlyphId(glyphId: number): string {
  return String.fromCharCode(glyphId >> 8, glyphId & 0xff)
    .replace(/[()\\]/g, '\\$&')
    .replaceAll('\r', '\\r');
}

/** Encodes and wraps text in one of the template's fonts. */
export class Typeface {
  readonly resourceName: string;
  /** Indexed by character code. */
  private readonly glyphs: (Run | undefined)[];

  constructor({ resourceName, characters, glyphIds, widths }: FontMetrics) {
    this.resourceName = resourceName;
    this.glyphs = new Array<Run>(characters.charCodeAt(characters.length - 1) + 1);
    glyphIds.forEach((glyphId, index) => {
      const glyph = { codes: encodeGlyphId(glyphId), width: (widths[index] ?? 0) / 1000 };
      this.glyphs[characters.charCodeAt(index)] = glyph;
    });
  }

  encodeText(text: string): Run {
    const codes: string[] = [];
    let width = 0;
    for (let index = 0; index < text.length; index++) {
      const glyph = this.glyphs[text.charCodeAt(index)];
      if (!glyph) return this.encodeText(this.replaceMissingGlyphs(text));
      codes.push(glyph.codes);
      width += glyph.width;
    }
    // join returns a flat string. One built with += would be traversed again at every use.
    return { codes: codes.join(''), width };
  }

  /**
   * Breaks at spaces and after hyphens, and inside a word only if it is wider than `overrun` whole
   * lines. The caller sets a line that overruns smaller.
   */
  wrapText(text: string, maxWidth: number, overrun = 1): Run[] {
    const whole = this.encodeText(text);
    if (whole.width <= maxWidth) return [whole];

    const space = this.encodeText(' ');
    const lines: Run[] = [];
    const appendRun = (run: Run, gap?: Run): void => {
      const line = lines.at(-1);
      const width = (gap?.width ?? 0) + run.width;
      if (!line || line.width + width > maxWidth) return void lines.push(run);
      line.codes += (gap?.codes ?? '') + run.codes;
      line.width += width;
    };
    for (const word of text.normalize().split(/[ \t\r\n]+/)) {
      const runs = word.split(AFTER_HYPHEN).flatMap((part) => {
        const run = this.encodeText(part);
        if (run.width <= maxWidth * overrun) return run;
        return [...part].map((letter) => this.encodeText(letter));
      });
      runs.forEach((run, index) => appendRun(run, index === 0 ? space : undefined));
    }
    return lines;
  }

  /** What the font lacks is drawn without its accent, or else as a question mark. */
  private replaceMissingGlyphs(text: string): string {
    return text.normalize().replace(/./gsu, (character) => {
      const drawable = [character, character.normalize('NFKD').charAt(0)].find(
        (candidate) => this.glyphs[candidate.charCodeAt(0)],
      );
      if (drawable) return drawable;
      if (/\s/.test(character)) return ' ';
      return /[\p{C}\p{M}]/u.test(character) ? '' : '?';
    });
  }
}

/** The figure faces have digits of one width, so that amounts line up, and narrow spaces. */
export const FACES = {
  text: new Typeface(FONT_METRICS.text),
  bold: new Typeface(FONT_METRICS.bold),
  figures: new Typeface(FONT_METRICS.figures),
  boldFigures: new Typeface(FONT_METRICS.boldFigures),
};
