import { type Canvas, MARGIN } from './canvas.ts';
import { drawLogo, type Pages } from './pages.ts';
import { FACES } from './typeface.ts';
import type { Language } from '../../domain/language.ts';
import { type Figure, formatCell } from '../../domain/report-table.ts';
import type { Heading } from '../heading.ts';
import type { Ink } from '../palette.ts';

const BAND_HEIGHT = 140;
const GAP = 8;
const TILE_HEIGHT = 48;
const TILES_A_ROW = 4;
const FACT_COLUMNS = [0, 0.508, 0.762, 1];

function drawBand({ page }: Pages, { title, subtitle }: Heading): void {
  page.box({ x: 0, y: 0, width: page.width, height: BAND_HEIGHT }, 'navy');
  page.box({ x: MARGIN, y: BAND_HEIGHT - 2.5, width: 64, height: 5 }, 'accent', 2.5);
  drawLogo(page, { y: 28, height: 24, onNavy: true });
  page.line(title, MARGIN, 96, { face: FACES.bold, size: 24, ink: 'white' });
  page.line(subtitle, MARGIN, 116, { face: FACES.text, size: 11, ink: 'onNavy' });
}

/** Pills in the band's top right corner, with a line of small print under them. */
export function drawMarks(page: Canvas, marks: string[], note = ''): void {
  const style = { face: FACES.bold, size: 8, ink: 'warning' } as const;
  let right = page.width - MARGIN;
  if (note) page.line(note, right, 63, { face: FACES.text, size: 7, ink: 'onNavy', right: true });
  for (const mark of marks) {
    const width = page.line(mark, right - 10, 43, { ...style, right: true }) + 20;
    page.box({ x: right - width, y: 30, width, height: 20 }, 'warningGround', 10);
    right -= width + GAP;
  }
}

function drawFacts(pages: Pages, facts: Heading['facts']): void {
  const { measure } = pages.page;
  const nameStyle = { face: FACES.text, size: 7, ink: 'muted' } as const;
  const valueStyle = { face: FACES.bold, size: 8.5, ink: 'navy' } as const;

  for (const row of [facts.slice(0, 3), facts.slice(3, -1)]) {
    const heights = row.map(([name, value], index) => {
      const [from = 0, to = 1] = FACT_COLUMNS.slice(index);
      const x = MARGIN + from * measure;
      const width = ((index === row.length - 1 ? 1 : to) - from) * measure - GAP;
      pages.page.line(name, x, pages.y + 7, nameStyle);
      return pages.page.paragraph(value, { x, y: pages.y + 11, width }, valueStyle);
    });
    pages.y += 11 + Math.max(...heights) + GAP;
  }

  // Line by line, since a company's accounts can fill more than the page.
  const [name = '', accounts = ''] = facts.at(-1) ?? [];
  pages.page.line(name, MARGIN, (pages.y += 7), nameStyle);
  const listStyle = { ...valueStyle, face: FACES.boldFigures };
  for (const run of listStyle.face.wrapText(accounts, measure / listStyle.size)) {
    pages.reserve(12);
    pages.page.run(run, MARGIN, (pages.y += 12), listStyle);
  }
  pages.y += GAP;
}

function drawFigures(pages: Pages, figures: Figure[], language: Language): void {
  figures.forEach(({ name, kind, value, main }, index) => {
    const column = index % TILES_A_ROW;
    const inRow = Math.min(figures.length - index + column, TILES_A_ROW);
    const width = (pages.page.measure + GAP) / inRow - GAP;
    if (column === 0) {
      pages.reserve(GAP + TILE_HEIGHT);
      pages.y += GAP + TILE_HEIGHT;
    }
    const { page } = pages;
    const [x, y] = [MARGIN + column * (width + GAP), pages.y - TILE_HEIGHT];
    const [ground, label, usual, negative]: [Ink, Ink, Ink, Ink] = main
      ? ['navy', 'onNavy', 'white', 'onNavyDanger']
      : ['tint', 'navy', 'navy', 'danger'];
    const within = width - 24;
    page.box({ x, y, width, height: TILE_HEIGHT }, ground, 10);
    page.line(name, x + 12, y + 18, { face: FACES.text, size: 7.5, ink: label, within });
    page.line(formatCell(kind, value, language), x + 12, y + 36, {
      face: FACES.bold,
      size: 14,
      ink: value < 0 ? negative : usual,
      within,
    });
  });
}

function drawWarnings(pages: Pages, warnings: string[]): void {
  if (warnings.length === 0) return;
  pages.reserve(7 * GAP);
  const { page } = pages;
  const y = pages.y + GAP;
  const place = { x: MARGIN + 12, y: y + GAP, width: page.measure - 24 };
  const style = { face: FACES.bold, size: 8.5, ink: 'warning' } as const;
  const height = page.paragraph(warnings.join(' '), place, style) + 2 * GAP;
  page.box({ x: MARGIN, y, width: page.measure, height }, 'warningGround', 10);
  pages.y = y + height;
}

function drawNotes(pages: Pages, notes: string[]): void {
  const style = { face: FACES.text, size: 8, ink: 'muted' } as const;
  pages.y += GAP / 2;
  for (const note of notes) {
    pages.reserve(4 * GAP);
    const place = { x: MARGIN + 10, y: pages.y + GAP, width: pages.page.measure - 10 };
    const height = pages.page.paragraph(note, place, style);
    pages.page.box({ x: MARGIN, y: place.y, width: 2, height }, 'onNavy', 1);
    pages.y += GAP + height;
  }
}

/** The top of the first page: what the report is, whose it is, and its totals. */
export function drawCover(pages: Pages, heading: Heading, language: Language): void {
  drawBand(pages, heading);
  pages.y = BAND_HEIGHT + 20;
  drawFacts(pages, heading.facts);
  drawFigures(pages, heading.figures, language);
  drawWarnings(pages, heading.warnings);
  drawNotes(pages, heading.notes);
}
