import { cellWriter, columnLetter } from './rows.ts';
import type { StyleName } from './styles.ts';
import { element, MAIN_NAMESPACE, XML_HEAD } from './xml.ts';
import type { Language } from '../../domain/language.ts';
import { type Cell, type CellKind, formatCell, isNumeric } from '../../domain/report-table.ts';
import type { Column, Table } from '../definition.ts';
import { BRAND, FILE_WORDS, type Heading, type Part, wordPart } from '../heading.ts';

type StyledCell = [value: string | number, style: StyleName, kind?: CellKind];

const LINE_HEIGHT = 15;
const NAME_WIDTH = 32;
const VALUE_WIDTH = 64;
const FILTER_BUTTON_WIDTH = 4;
const MEASURED_ROWS = 200;
/** Up to 1,000 characters, cut at a space: a row cannot be made tall enough for many more. */
const ROW_OF_TEXT = /\S.{0,999}(?= |$)/gs;

/** The sheet's name on the left, and page x / y on the right. */
const FOOTER =
  '<headerFooter><oddFooter>&amp;L&amp;A&amp;R&amp;P / &amp;N</oddFooter></headerFooter>';

function styledRow(cells: StyledCell[], number: number, height: number): string {
  const xml = cells.map(
    ([value, style, kind = 'text'], index) =>
      `<c r="${columnLetter(index)}${number}${cellWriter(kind, style)(value)}`,
  );
  return element('row', { r: number, ht: height, customHeight: 1 }, xml.join(''));
}

function sheetStart(view: string, widths: number[]): string {
  const columns = widths.map((width, index) =>
    element('col', { min: index + 1, max: index + 1, width, customWidth: 1 }),
  );
  return `${XML_HEAD}<worksheet xmlns="${MAIN_NAMESPACE}"><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews>${view}</sheetViews><cols>${columns.join('')}</cols><sheetData>`;
}

function sheetEnd(orientation: 'portrait' | 'landscape', cells: string, filter = ''): string {
  const margins = { left: 0.5, right: 0.5, top: 0.6, bottom: 0.6, header: 0.3, footer: 0.3 };
  const a4 = { paperSize: 9, orientation, fitToHeight: 0 };
  const print = `${element('pageMargins', margins)}${element('pageSetup', a4)}${FOOTER}`;
  // Without this, Excel offers to turn every account number and ICCID into a number.
  const quiet = element('ignoredError', { sqref: cells, numberStoredAsText: 1 });
  return `</sheetData>${filter}${print}<ignoredErrors>${quiet}</ignoredErrors></worksheet>`;
}

/** Cells do not wrap, and a figure that does not fit shows as ###, so a column follows its rows. */
function widthOf({ kind, width, total = 0 }: Column, cells: Cell[]): number {
  const shown = isNumeric(kind) ? [total, ...cells] : cells;
  const longest = Math.max(...shown.map((cell) => formatCell(kind, cell, 'en').length));
  // Letters are wider than the digits that widths are counted in.
  const needed = kind === 'text' ? Math.max(width * 1.3, longest * 1.1) : Math.max(width, longest);
  return Math.min(Math.ceil(needed), VALUE_WIDTH) + FILTER_BUTTON_WIDTH;
}

export function dataSheetStart(
  { columns }: Table,
  firstRows: Cell[][],
  language: Language,
): string {
  const frozen =
    '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>';
  const header = columns.map(({ name, kind }): StyledCell => [
    name[language],
    isNumeric(kind) ? 'numberHeader' : 'header',
  ]);
  const sample = firstRows.slice(0, MEASURED_ROWS);
  const widths = columns.map((column, index) =>
    widthOf(
      column,
      sample.map((row) => row[index] ?? null),
    ),
  );
  return sheetStart(frozen, widths) + styledRow(header, 1, 3 * LINE_HEIGHT);
}

export function dataSheetEnd({ columns }: Table, rowCount: number): string {
  const ref = `A1:${columnLetter(columns.length - 1)}${rowCount + 1}`;
  return sheetEnd('landscape', ref, element('autoFilter', { ref }));
}

export function summarySheet(
  { title, subtitle, facts, figures, warnings, notes }: Heading,
  part: Part,
  sheets: { name: string; rowCount: number }[],
  language: Language,
): string {
  const rows: string[] = [];
  const add = (height: number, ...cells: StyledCell[]): void => {
    rows.push(styledRow(cells, rows.length + 1, height));
  };
  const addWrapped = (name: string, text: string, style: StyleName): void => {
    text.match(ROW_OF_TEXT)?.forEach((words, index) => {
      const lines = Math.ceil((words.length * 1.15) / VALUE_WIDTH);
      add(lines * LINE_HEIGHT + 4, [index === 0 ? name : '', 'name'], [words, style]);
    });
  };
  const addSection = (name: string): void => {
    add(LINE_HEIGHT);
    add(22, [name, 'section']);
  };

  const ofParts = wordPart(part, language);
  add(36, [BRAND, 'title'], [title, 'title']);
  add(24, [ofParts?.name ?? '', 'subtitle'], [subtitle, 'subtitle']);
  add(LINE_HEIGHT);
  for (const [name, value] of facts) addWrapped(name, value, 'value');
  for (const warning of warnings) addWrapped('', warning, 'warning');

  addSection(FILE_WORDS.summary[language]);
  for (const { name, value, kind } of figures) {
    add(22, [name, 'figureName'], [value, `${kind}Figure`, kind]);
  }
  addSection(FILE_WORDS.contents[language]);
  for (const { name, rowCount } of sheets) add(19, [name, 'name'], [rowCount, 'rowCount', 'count']);

  add(LINE_HEIGHT);
  const smallPrint = [FILE_WORDS.units[language], FILE_WORDS.notInvoice[language]];
  for (const note of [...notes, ...(ofParts ? [ofParts.note] : []), ...smallPrint]) {
    addWrapped('', note, 'note');
  }

  const view = '<sheetView showGridLines="0" tabSelected="1" workbookViewId="0"/>';
  return (
    sheetStart(view, [NAME_WIDTH, VALUE_WIDTH]) +
    rows.join('') +
    sheetEnd('portrait', `A1:B${rows.length}`)
  );
}
