import type { TextStyle } from './text-layer.ts';
import { FACES, type Run } from './typeface.ts';
import type { Language } from '../../domain/language.ts';
import { type Cell, type CellKind, formatCell, isNumeric } from '../../domain/report-table.ts';

/** A word up to this much wider than its column is set smaller rather than broken. */
const OVERRUN = 1.25;

export interface ColumnBox {
  kind: CellKind;
  left: number;
  width: number;
}

export interface CellLayout {
  style: TextStyle;
  lines: Run[];
  alignRight: boolean;
  /** The edge that the lines are aligned to. */
  x: number;
}

const isText = (kind: CellKind): boolean => kind === 'text' || kind === 'month';

/** Reduces the font size until the widest of `lines` fits the column. */
function fitLines({ kind, left, width }: ColumnBox, lines: Run[], style: TextStyle): CellLayout {
  let { size } = style;
  for (const line of lines) size = Math.min(size, width / line.width);
  const alignRight = isNumeric(kind);
  return {
    style: size < style.size ? { face: style.face, size, ink: style.ink } : style,
    lines,
    alignRight,
    x: alignRight ? left + width : left,
  };
}

export function layOutText(column: ColumnBox, text: string, style: TextStyle): CellLayout {
  return fitLines(column, style.face.wrapText(text, column.width / style.size, OVERRUN), style);
}

/** Returns the function that lays out a column's values. A figure never wraps, since it would misread. */
export function createCellLayouter(
  column: ColumnBox,
  { size, bold, language }: { size: number; bold: boolean; language: Language },
): (cell: Cell) => CellLayout {
  const { kind } = column;
  const [usualFace, boldFace] = isText(kind)
    ? [FACES.text, FACES.bold]
    : [FACES.figures, FACES.boldFigures];
  const face = bold ? boldFace : usualFace;
  const style: TextStyle = { face, size, ink: bold ? 'navy' : 'text' };
  const negativeStyle: TextStyle = { face, size, ink: 'danger' };
  const cache = new Map<Cell, CellLayout>();

  function layOutCell(cell: Cell): CellLayout {
    const text = formatCell(kind, cell, language);
    if (isText(kind)) return layOutText(column, text, style);
    const isNegative = kind === 'money' && Number(cell) < 0;
    return fitLines(column, [face.encodeText(text)], isNegative ? negativeStyle : style);
  }

  // Most values of a column repeat, except for times.
  if (kind === 'time') return layOutCell;
  return (cell) => {
    let layout = cache.get(cell);
    if (!layout) cache.set(cell, (layout = layOutCell(cell)));
    return layout;
  };
}
