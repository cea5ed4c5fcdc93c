import { Canvas, MARGIN } from './canvas.ts';
import { FACES } from './typeface.ts';
import { BRAND } from '../heading.ts';
import type { Ink } from '../palette.ts';

const TOP = 58;
const BOTTOM = 44;
export const SECTION_HEIGHT = 34;

// The SIM with three signal bars, on the app's 64 × 74 grid.
const SIM: [number, number][] = [
  [0, 0],
  [43, 0],
  [64, 21],
  [64, 74],
  [0, 74],
];
const BAR_HEIGHTS = [17, 28, 39];

/** The mark and the name, `height` tall, at the left margin. */
export function drawLogo(
  page: Canvas,
  { y, height, onNavy }: { y: number; height: number; onNavy: boolean },
): void {
  const unit = height / 74;
  const [ink, ground]: [Ink, Ink] = onNavy ? ['white', 'navy'] : ['navy', 'white'];
  const corners = SIM.map(([x, down]): [number, number] => [MARGIN + x * unit, y + down * unit]);
  page.polygon(corners, ink, 7 * unit);
  BAR_HEIGHTS.forEach((tall, index) => {
    const x = MARGIN + (12 + 16 * index) * unit;
    const bar = { x, y: y + (62 - tall) * unit, width: 8 * unit, height: tall * unit };
    page.box(bar, index === 2 ? 'accent' : ground, 4 * unit);
  });
  const style = { face: FACES.bold, size: height * 0.66, ink };
  page.line(BRAND, MARGIN + height * 1.25, y + height * 0.75, style);
}

/** The top of every page but the first. */
export function drawRunningHeader(title: string, landscape: boolean): Canvas {
  const header = new Canvas(landscape);
  drawLogo(header, { y: 26, height: 15, onNavy: false });
  header.line(title, header.width - MARGIN, 37, {
    face: FACES.text,
    size: 7.5,
    ink: 'muted',
    right: true,
    within: header.measure - 80,
  });
  return header;
}

/** A document's pages, and how far down the last one is filled. */
export class Pages {
  /** The first page is portrait, and draws its own top. */
  page = new Canvas(false);
  readonly all = [this.page];
  y = 0;

  /** The height that is left on the last page. */
  get room(): number {
    return this.page.height - BOTTOM - this.y;
  }

  turn(landscape = this.page.landscape): void {
    this.page.flushOperators();
    this.page = new Canvas(landscape);
    this.all.push(this.page);
    this.y = TOP;
  }

  /** Moves on to a new page unless this one has `height` left. */
  reserve(height: number, landscape = this.page.landscape): void {
    if (landscape !== this.page.landscape || height > this.room) this.turn(landscape);
  }

  section(name: string, aside?: string): void {
    const { page } = this;
    this.y += this.y === TOP ? SECTION_HEIGHT / 2 : SECTION_HEIGHT;
    const y = this.y - 8;
    const width = page.line(name, MARGIN, y, { face: FACES.bold, size: 11, ink: 'accent' });
    if (aside)
      page.line(aside, MARGIN + width + 8, y, { face: FACES.text, size: 7.5, ink: 'muted' });
  }

  /** Drawn last, when the number of pages is known. */
  footers(note: string, pageName: (number: number, count: number) => string): void {
    const style = { face: FACES.text, size: 7, ink: 'muted' } as const;
    this.all.forEach((page, index) => {
      const y = page.height - 24;
      page.rule(y - 12);
      const name = pageName(index + 1, this.all.length);
      const taken = page.line(name, page.width - MARGIN, y, { ...style, right: true });
      page.line(note, MARGIN, y, { ...style, within: page.measure - taken - 16 });
    });
  }
}
