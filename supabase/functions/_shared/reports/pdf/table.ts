import { MARGIN } from './canvas.ts';
import { type CellLayout, type ColumnBox, createCellLayouter, layOutText } from './column.ts';
import { type Pages, SECTION_HEIGHT } from './pages.ts';
import { FACES } from './typeface.ts';
import type { Language } from '../../domain/language.ts';
import { type Cell, formatCell, isNumeric } from '../../domain/report-table.ts';
import type { Column, Table } from '../definition.ts';
import { FILE_WORDS } from '../heading.ts';
import type { Ink } from '../palette.ts';
import { sumOf } from '../scope.ts';

/** A table of more characters than this goes on landscape pages. */
const PORTRAIT_CHARACTERS = 120;
const CHARACTER_WIDTH = 0.57;
const MAX_SIZE = 7.5;
const PADDING = { x: 4, y: 2.2, band: 4 };
/** A heading stays with its table's header and first rows. */
const OPENING_HEIGHT = SECTION_HEIGHT + 70;

interface Track {
  column: Column;
  /** The column's index in a row. */
  index: number;
  box: ColumnBox;
  layOutCell: (cell: Cell) => CellLayout;
}

const widthOf = ({ kind, width, total = 0 }: Column): number =>
  isNumeric(kind) ? Math.max(width, formatCell(kind, total, 'en').length) : width;

/** Draws one table, row by row, over as many pages as it takes. */
export class TableDrawer {
  private readonly tracks: Track[];
  private readonly size: number;
  private readonly leading: number;
  private readonly header: CellLayout[];
  private above: Cell[] | undefined;
  /** Where a group's leading cells end. They wrap beside its next rows, and may outlast them. */
  private groupBottom = 0;

  constructor(
    private readonly pages: Pages,
    readonly table: Table,
    private readonly language: Language,
  ) {
    const columns = table.columns.filter((column) => column.only !== 'xlsx');
    const characters = sumOf(columns, widthOf);
    pages.reserve(OPENING_HEIGHT, characters > PORTRAIT_CHARACTERS);

    const perCharacter = (pages.page.measure - 2 * PADDING.x * columns.length) / characters;
    this.size = Math.min(MAX_SIZE, perCharacter / CHARACTER_WIDTH);
    this.leading = this.size * 1.25;
    let edge = MARGIN;
    this.tracks = columns.map((column) => {
      const width = widthOf(column) * perCharacter;
      const box = { kind: column.kind, left: edge + PADDING.x, width };
      edge += width + 2 * PADDING.x;
      const layOutCell = createCellLayouter(box, { size: this.size, bold: false, language });
      return { column, index: table.columns.indexOf(column), box, layOutCell };
    });

    const style = { face: FACES.bold, size: this.size - 0.5, ink: 'white' } as const;
    this.header = this.tracks.map(({ box, column }) =>
      layOutText(box, column.name[language], style),
    );
    pages.section(table.name[language]);
    this.drawBand(this.header, 'navy');
  }

  /** `last` closes the table after these rows, with its totals if it has any. */
  add(rows: Cell[][], last: boolean): void {
    const totals = last ? this.layOutTotals() : [];
    // The totals never stand alone on a page.
    const kept = totals.length > 0 ? this.leading + 2 * PADDING.band : 0;
    rows.forEach((row, index) => this.drawRow(row, index === rows.length - 1 ? kept : 0));
    if (!last) return;

    this.leaveGroup();
    if (totals.length === 0) return this.pages.page.rule(this.pages.y);
    if (kept > this.pages.room) this.turnPage();
    this.drawBand(totals, 'tint');
  }

  private drawRow(row: Cell[], keptBelow: number): void {
    const { pages } = this;
    const grouped = this.table.grouped ?? 0;
    let cells: CellLayout[] = [];
    for (const track of this.tracks) cells.push(track.layOutCell(row[track.index] ?? null));

    let repeats = grouped > 0;
    for (let index = 0; index < grouped; index++) repeats &&= this.above?.[index] === row[index];
    if (!repeats) this.leaveGroup();
    if (this.heightOf(cells, PADDING.y) + keptBelow > pages.room) {
      cells = this.turnPageFor(cells);
      repeats = false;
    }

    if (repeats) {
      pages.y -= PADDING.y;
    } else {
      if (this.above) pages.page.rule(pages.y);
      this.groupBottom = pages.y + this.heightOf(cells.slice(0, grouped), PADDING.y);
    }
    const own = cells.slice(grouped);
    this.drawCells(repeats ? own : cells, PADDING.y);
    pages.y += this.heightOf(own, PADDING.y);
    this.above = row;
  }

  /** A row that is taller than a page fills whole pages first. Answers what is left of it. */
  private turnPageFor(cells: CellLayout[]): CellLayout[] {
    this.turnPage();
    if (this.heightOf(cells, PADDING.y) <= this.pages.room) return cells;
    const fitting = Math.floor((this.pages.room - 2 * PADDING.y) / this.leading);
    const cut = (from: number, to?: number): CellLayout[] =>
      cells.map((cell) => ({ ...cell, lines: cell.lines.slice(from, to) }));
    this.drawCells(cut(0, fitting), PADDING.y);
    return this.turnPageFor(cut(fitting));
  }

  private leaveGroup(): void {
    this.pages.y = Math.max(this.pages.y, this.groupBottom);
  }

  private layOutTotals(): CellLayout[] {
    const options = { size: this.size, bold: true, language: this.language };
    const cells = this.tracks.flatMap(({ box, column: { total } }) =>
      total === undefined ? [] : createCellLayouter(box, options)(total),
    );
    const [first] = this.tracks;
    if (!first || cells.length === 0) return [];
    const layOutName = createCellLayouter({ ...first.box, kind: 'text' }, options);
    return [layOutName(FILE_WORDS.total[this.language]), ...cells];
  }

  private heightOf(cells: CellLayout[], padding: number): number {
    let lineCount = 1;
    for (const { lines } of cells) lineCount = Math.max(lineCount, lines.length);
    return lineCount * this.leading + 2 * padding;
  }

  private drawCells(cells: CellLayout[], padding: number): void {
    const { page, y } = this.pages;
    for (const { lines, style, alignRight, x } of cells) {
      let baseline = y + padding + this.size;
      for (const line of lines) {
        page.run(line, alignRight ? x - line.width * style.size : x, baseline, style);
        baseline += this.leading;
      }
    }
  }

  private drawBand(cells: CellLayout[], ground: Ink): void {
    const { page, y } = this.pages;
    const height = this.heightOf(cells, PADDING.band);
    page.box({ x: MARGIN, y, width: page.measure, height }, ground, 4);
    this.drawCells(cells, PADDING.band);
    this.pages.y += height;
  }

  private turnPage(): void {
    this.pages.turn();
    this.pages.section(this.table.name[this.language], FILE_WORDS.overleaf[this.language]);
    this.drawBand(this.header, 'navy');
    this.above = undefined;
    this.groupBottom = 0;
  }
}
