import { constants, deflateSync } from 'node:zlib';

import { FILL_OPERATORS, SCALE_TO_UNITS, toUnits } from './operators.ts';
import { TextLayer, type TextStyle } from './text-layer.ts';
import type { Run } from './typeface.ts';
import { ByteBuffer } from '../byte-buffer.ts';
import type { Ink } from '../palette.ts';

const A4 = { short: 595, long: 842 };
export const MARGIN = 36;
/** How far a curve's control points lie from a round corner's tip, as a share of its radius. */
const CORNER = 0.448;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One page as it is drawn, in points from its top left corner. Text lies over shapes. */
export class Canvas {
  readonly width: number;
  readonly height: number;
  private readonly content = new ByteBuffer();
  private shapes = '';
  private textLayer = new TextLayer();

  constructor(readonly landscape: boolean) {
    [this.width, this.height] = landscape ? [A4.long, A4.short] : [A4.short, A4.long];
  }

  /** The width between the margins. */
  get measure(): number {
    return this.width - 2 * MARGIN;
  }

  /** Converts the pending operators to bytes, which frees their strings. */
  flushOperators(): void {
    const shapes = `q 1 0 0 -1 0 ${toUnits(this.height)} cm\n${this.shapes}Q\n`;
    this.content.appendLatin1(`q ${SCALE_TO_UNITS}${shapes}BT\n${this.textLayer.operators}ET Q\n`);
    this.shapes = '';
    this.textLayer = new TextLayer();
  }

  /** Returns all that was drawn as one deflated content stream, and clears the canvas. */
  deflateContent(): Uint8Array {
    this.flushOperators();
    return deflateSync(this.content.takeBytes(), { level: constants.Z_BEST_SPEED });
  }

  /** Fills a polygon, each of whose corners is rounded by `radius`. */
  polygon(corners: [x: number, y: number][], ink: Ink, radius: number): void {
    this.shapes += FILL_OPERATORS[ink];
    corners.forEach(([x, y], index) => {
      const towards = (neighbour: number, distance: number): string => {
        const [toX = x, toY = y] = corners.at(neighbour % corners.length) ?? [];
        const share = distance / (Math.hypot(toX - x, toY - y) || 1);
        return `${toUnits(x + (toX - x) * share)} ${toUnits(y + (toY - y) * share)}`;
      };
      const controls = [index - 1, index + 1].map((side) => towards(side, radius * CORNER));
      this.shapes += `${towards(index - 1, radius)} ${index ? 'l' : 'm'} ${controls.join(' ')} ${towards(index + 1, radius)} c\n`;
    });
    this.shapes += 'f\n';
  }

  box({ x, y, width, height }: Box, ink: Ink, radius = 0): void {
    if (radius === 0) {
      this.shapes += `${FILL_OPERATORS[ink]}${toUnits(x)} ${toUnits(y)} ${toUnits(width)} ${toUnits(height)} re f\n`;
      return;
    }
    const [right, bottom] = [x + width, y + height];
    const corners: [number, number][] = [
      [x, y],
      [right, y],
      [right, bottom],
      [x, bottom],
    ];
    this.polygon(corners, ink, Math.min(radius, width / 2, height / 2));
  }

  /** A line from margin to margin. */
  rule(y: number, ink: Ink = 'divider', height = 0.5): void {
    this.box({ x: MARGIN, y, width: this.measure, height }, ink);
  }

  /** `y` is the baseline. */
  run(run: Run, x: number, y: number, style: TextStyle): void {
    this.textLayer.appendRun(run, toUnits(x), toUnits(this.height - y), style);
  }

  /** One line, set smaller if it is wider than `within`. Answers its width. */
  line(
    text: string,
    x: number,
    y: number,
    { within = this.measure, right, ...style }: TextStyle & { within?: number; right?: boolean },
  ): number {
    const run = style.face.encodeText(text);
    const size = Math.min(style.size, within / run.width);
    this.run(run, right ? x - run.width * size : x, y, { ...style, size });
    return run.width * size;
  }

  /** Wrapped text under `y`. Answers its height. */
  paragraph(text: string, { x, y, width }: Omit<Box, 'height'>, style: TextStyle): number {
    const leading = style.size * 1.4;
    const lines = style.face.wrapText(text, width / style.size);
    lines.forEach((run, index) => this.run(run, x, y + style.size + index * leading, style));
    return lines.length * leading;
  }
}
