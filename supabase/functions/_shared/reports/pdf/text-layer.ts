import { FILL_OPERATORS, toUnits } from './operators.ts';
import type { Run, Typeface } from './typeface.ts';
import type { Ink } from '../palette.ts';

export interface TextStyle {
  face: Typeface;
  size: number;
  ink: Ink;
}

/** The operators of one PDF text object. Each run sets only what differs from the previous one. */
export class TextLayer {
  operators = '';
  private fontName = '';
  private fontSize = 0;
  private ink: Ink | undefined;
  private left = 0;
  private bottom = 0;

  /** `left` and `bottom` are the start of the baseline, in units from the bottom left corner. */
  appendRun({ codes }: Run, left: number, bottom: number, { face, size, ink }: TextStyle): void {
    if (!codes) return;
    if (face.resourceName !== this.fontName || size !== this.fontSize) {
      this.operators += `/${face.resourceName} ${toUnits(size)} Tf\n`;
    }
    if (ink !== this.ink) this.operators += FILL_OPERATORS[ink];
    this.operators += `${left - this.left} ${bottom - this.bottom} Td(${codes})Tj\n`;

    this.fontName = face.resourceName;
    this.fontSize = size;
    this.ink = ink;
    this.left = left;
    this.bottom = bottom;
  }
}
