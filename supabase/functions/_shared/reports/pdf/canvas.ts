import { constants, deflateSync } from 'node:zlib';

import type { Run, Typeface } from './typeface.ts';
import { type Ink, PALETTE } from '../palette.ts';

const A4 = { short: 595, long: 842 };
export const MARGIN = 36;
/** How far a curve's control points lie from a round corner's tip, as a share of its radius. */
const CORNER = 0.448;

export interface TextStyle {
  face: Typeface;
  size: number;
  ink: Ink;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const RGB = Object.fromEntries(
  Object.entries(PALETTE).map(([ink, hex]) => [
    ink,
    [0, 2, 4].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' '),
  ]),
) as Record<Ink, string>;

/** By hundredths of a point. Coordinates repeat on every page, and converting a float is slow. */
const formattedNumbers = new Map<number, string>();

function formatNumber(value: number): string {
  const hundredths = Math.round(value * 100);
  let text = formattedNumbers.get(hundredths);
  if (text === undefined) {
    text = String(hundredths / 100);
    formattedNumbers.set(hundredths, text);
  }
  return text;
}

/** One page as it is drawn, in points from its top left corner. Text lies over shapes. */
export class Canvas {
  readonly width: number;
  readonly height: number;
  /** The deflated content streams, in drawing order. */
  readonly streams: Uint8Array[] = [];
  private shapes = '';
  private texts = '';
  private style: Partial<TextStyle> = {};

  constructor(readonly landscape: boolean) {
    [this.width, this.height] = landscape ? [A4.long, A4.short] : [A4.short, A4.long];
  }

  /** The width between the margins. */
  get measure(): number {
    return this.width - 2 * MARGIN;
  }

  /** Deflates the pending operators into `streams`, which frees their strings. */
  flushOperators(): void {
    const operators = `q 1 0 0 -1 0 ${this.height} cm\n${this.shapes}Q\nBT\n${this.texts}ET\n`;
    const bytes = new TextEncoder().encode(operators);
    this.streams.push(deflateSync(bytes, { level: constants.Z_BEST_SPEED }));
    this.shapes = '';
    this.texts = '';
    this.style = {};
  }

  /** Fills a polygon, each of whose corners is rounded by `radius`. */
  polygon(corners: [x: number, y: number][], ink: Ink, radius: number): void {
    this.shapes += `${RGB[ink]} rg\n`;
    corners.forEach(([x, y], index) => {
      const towards = (neighbour: number, distance: number): string => {
        const [toX = x, toY = y] = corners.at(neighbour % corners.length) ?? [];
        const share = distance / (Math.hypot(toX - x, toY - y) || 1);
        return `${formatNumber(x + (toX - x) * share)} ${formatNumber(y + (toY - y) * share)}`;
      };
      const controls = [index - 1, index + 1].map((side) => towards(side, radius * CORNER));
      this.shapes += `${towards(index - 1, radius)} ${index ? 'l' : 'm'} ${controls.join(' ')} ${towards(index + 1, radius)} c\n`;
    });
    this.shapes += 'f\n';
  }

  box({ x, y, width, height }: Box, ink: Ink, radius = 0): void {
    if (radius === 0) {
      this.shapes += `${RGB[ink]} rg ${formatNumber(x)} ${formatNumber(y)} ${formatNumber(width)} ${formatNumber(height)} re f\n`;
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
  run({ hex }: Run, x: number, y: number, style: TextStyle): void {
    if (style.face !== this.style.face || style.size !== this.style.size) {
      this.texts += `/${style.face.key} ${formatNumber(style.size)} Tf\n`;
    }
    if (style.ink !== this.style.ink) this.texts += `${RGB[style.ink]} rg\n`;
    this.style = style;
    this.texts += `1 0 0 1 ${formatNumber(x)} ${formatNumber(this.height - y)} Tm<${hex}>Tj\n`;
  }

  /** One line, set smaller if it is wider than `within`. Answers its width. */
  line(
    text: string,
    x: number,
    y: number,
    { within = this.measure, right, ...style }: TextStyle & { within?: number; right?: boolean },
  ): number {
    const run = style.face.run(text);
    const size = Math.min(style.size, within / run.width);
    this.run(run, right ? x - run.width * size : x, y, { ...style, size });
    return run.width * size;
  }

  /** Wrapped text under `y`. Answers its height. */
  paragraph(text: string, { x, y, width }: Omit<Box, 'height'>, style: TextStyle): number {
    const leading = style.size * 1.4;
    const lines = style.face.wrap(text, width / style.size);
    lines.forEach((run, index) => this.run(run, x, y + style.size + index * leading, style));
    return lines.length * leading;
  }
}
