import { MARGIN, type TextStyle } from './canvas.ts';
import { type Pages, SECTION_HEIGHT } from './pages.ts';
import type { Run } from './typeface.ts';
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
/** A word up to this much wider than its column is set smaller rather than broken. */
const OVERRUN = 1.25;
const PADDING = { x: 4, y: 2.2, band: 4 };
/** A heading stays with its table's header and first rows. */
const OPENING_HEIGHT = SECTION_HEIGHT + 70;

interface SetCell {
  style: TextStyle;
  lines: { run: Run; x: number }[];
}

interface Track extends Column {
  /** The column's place in a row. */
  index: number;
  left: number;
  room: number;
  /** Most values of a column repeat, so each is set once. */
  set: Map<Cell, SetCell>;
}

const widthOf = ({ kind, width, total = 0 }: Column): number =>
  isNumeric(kind) ? Math.max(width, formatCell(kind, total, 'en').length) : width;

/** Draws one table, row by row, over as many pages as it takes. */
export class TableDrawer {
  private readonly tracks: Track[];
  private readonly size: number;
  private readonly leading: number;
  private readonly header: SetCell[];
  private above: Cell[] | undefined;
  /** Where a group's leading cells end. They wrap beside its next rows, and may outlast them. */
  private groupBottom = 0;

  constructor(
    private readonly pages: Pages,
    readonly table: Table,
    private readonly language: Language,
  ) {
    const columns = table.columns
      .map((column, index) => ({ ...column, index, width: widthOf(column) }))
      .filter((column) => column.only !== 'xlsx');
    const characters = sumOf(columns, (column) => column.width);
    pages.reserve(OPENING_HEIGHT, characters > PORTRAIT_CHARACTERS);

    const perCharacter = (pages.page.measure - 2 * PADDING.x * columns.length) / characters;
    this.size = Math.min(MAX_SIZE, perCharacter / CHARACTER_WIDTH);
    this.leading = this.size * 1.25;
    let edge = MARGIN;
    this.tracks = columns.map((column) => {
      const [left, room] = [edge + PADDING.x, column.width * perCharacter];
      edge = left + room + PADDING.x;
      return { ...column, left, room, set: new Map() };
    });

    const style = { face: pages.faces.bold, size: this.size - 0.5, ink: 'white' } as const;
    this.header = this.tracks.map((track) =>
      this.setText(track, track.name[language], style, true),
    );
    pages.section(table.name[language]);
    this.drawBand(this.header, 'navy');
  }

  /** `last` closes the table after these rows, with its totals if it has any. */
  add(rows: Cell[][], last: boolean): void {
    const totals = last ? this.setTotals() : [];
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
    let cells = this.tracks.map((track) => {
      const cell = row[track.index] ?? null;
      let set = track.set.get(cell);
      if (!set) track.set.set(cell, (set = this.setCell(track, cell, false)));
      return set;
    });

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
  private turnPageFor(cells: SetCell[]): SetCell[] {
    this.turnPage();
    if (this.heightOf(cells, PADDING.y) <= this.pages.room) return cells;
    const fitting = Math.floor((this.pages.room - 2 * PADDING.y) / this.leading);
    const cut = (from: number, to?: number): SetCell[] =>
      cells.map(({ style, lines }) => ({ style, lines: lines.slice(from, to) }));
    this.drawCells(cut(0, fitting), PADDING.y);
    return this.turnPageFor(cut(fitting));
  }

  private leaveGroup(): void {
    this.pages.y = Math.max(this.pages.y, this.groupBottom);
  }

  private setTotals(): SetCell[] {
    const cells = this.tracks.flatMap((track) =>
      track.total === undefined ? [] : this.setCell(track, track.total, true),
    );
    const [first] = this.tracks;
    if (!first || cells.length === 0) return [];
    const name = this.setCell({ ...first, kind: 'text' }, FILE_WORDS.total[this.language], true);
    return [name, ...cells];
  }

  private setCell(track: Track, cell: Cell, bold: boolean): SetCell {
    const { faces } = this.pages;
    const isWords = track.kind === 'text' || track.kind === 'month';
    const [usual, heavy] = isWords ? [faces.text, faces.bold] : [faces.figures, faces.boldFigures];
    const isNegative = track.kind === 'money' && Number(cell) < 0;
    const style: TextStyle = {
      face: bold ? heavy : usual,
      size: this.size,
      ink: isNegative ? 'danger' : bold ? 'navy' : 'text',
    };
    return this.setText(track, formatCell(track.kind, cell, this.language), style, isWords);
  }

  /** Words wrap. A figure never does, since it would misread. What is still too wide is set smaller. */
  private setText(track: Track, text: string, style: TextStyle, wraps: boolean): SetCell {
    if (!text) return { style, lines: [] };
    const { left, room, kind } = track;
    const runs = wraps ? style.face.wrap(text, room / style.size, OVERRUN) : [style.face.run(text)];
    const size = runs.reduce((least, run) => Math.min(least, room / run.width), style.size);
    return {
      style: size < style.size ? { ...style, size } : style,
      lines: runs.map((run) => ({
        run,
        x: isNumeric(kind) ? left + room - run.width * size : left,
      })),
    };
  }

  private heightOf(cells: SetCell[], padding: number): number {
    const lineCount = cells.reduce((most, { lines }) => Math.max(most, lines.length), 1);
    return lineCount * this.leading + 2 * padding;
  }

  private drawCells(cells: SetCell[], padding: number): void {
    const { page, y } = this.pages;
    for (const { lines, style } of cells) {
      let baseline = y + padding + this.size;
      for (const { run, x } of lines) {
        page.run(run, x, baseline, style);
        baseline += this.leading;
      }
    }
  }

  private drawBand(cells: SetCell[], ground: Ink): void {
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
