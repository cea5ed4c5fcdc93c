import { Workbook } from 'exceljs';

// Jest cannot compile PDF.js, so Node loads it.
const { getDocumentProxy } = process.getBuiltinModule('module').createRequire(__filename)('unpdf');

const HEADING_SIZE = 11;
const MARGINS = { firstTop: 140, top: 50, bottom: 40 };

/** A PDF wraps and groups text with spaces of its own. */
export const unspaced = (text) => text.replace(/\s/g, '');

export async function readXlsx(bytes) {
  const { worksheets } = await new Workbook().xlsx.load(bytes);
  const [summary, ...tables] = worksheets.map((sheet) => {
    const length = sheet.columnCount;
    const cellsOf = (row) => Array.from({ length }, (_, at) => row.getCell(at + 1).value);
    const [header, ...rows] = sheet.getRows(1, sheet.rowCount).map(cellsOf);
    return { name: sheet.name, header, rows, sheet };
  });
  return {
    text: [summary.header, ...summary.rows].flat().join(' '),
    facts: Object.fromEntries(summary.rows.toReversed()),
    figures: summary.rows.flat().filter((cell) => typeof cell === 'number'),
    tables,
  };
}

/** A table's header and the word "Total" are told from its rows by the font of its heading. */
function tablesIn(items) {
  const tables = [];
  let heading, table, part;
  for (const item of items) {
    if (item.height === HEADING_SIZE) {
      [heading, part] = [item, 'header'];
      tables.push((table = { name: item.str, header: '', body: '', total: '' }));
    } else if (heading && item.transform[5] !== heading.transform[5]) {
      const isBold = item.fontName === heading.fontName;
      if (part === 'header' && !isBold) part = 'body';
      else if (part === 'body' && isBold) part = 'total';
      table[part] += unspaced(item.str);
    }
  }
  // The chart has a heading too, but no header.
  return tables.filter(({ header }) => header);
}

/** A table is listed once for each page that it is on. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  const tables = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.filter((item) => item.str.trim());
    const top = page.view[3] - (number === 1 ? MARGINS.firstTop : MARGINS.top);
    const isContent = ({ transform: [, , , , , y] }) => y > MARGINS.bottom && y < top;
    pages.push(items.map((item) => item.str).join(' '));
    tables.push(...tablesIn(items.filter(isContent)));
  }
  await pdf.destroy();
  return { text: pages.join(' '), pages, tables };
}

export const READERS = { pdf: readPdf, xlsx: readXlsx };

const printed = (cells) => unspaced(cells.map((cell) => cell.printed).join(''));

function expectPrinted(pieces, { rows, total, grouped = 0 }) {
  let body = pieces.map((piece) => piece.body).join('');
  rows.forEach((row, index) => {
    const group = printed(row.slice(0, grouped));
    const repeats = index > 0 && group === printed(rows[index - 1].slice(0, grouped));
    const wanted = printed(repeats && !body.startsWith(group) ? row.slice(grouped) : row);
    expect(body.slice(0, wanted.length)).toBe(wanted);
    body = body.slice(wanted.length);
  });
  expect(body).toBe('');
  expect(new Set(pieces.map((piece) => piece.header)).size).toBe(1);
  const totals = pieces.map((piece) => piece.total.replace(/^\p{L}+/u, ''));
  expect(totals).toEqual([...pieces.slice(1).fill(''), printed(total)]);
}

/** The parts of a report, taken together, hold exactly the expected tables. */
export function expectTables(format, parts, expected) {
  const pieces = parts.flatMap((part) => part.tables);
  const names = [...new Set(pieces.map((piece) => piece.name))];
  const found = names.map((name) => pieces.filter((piece) => piece.name === name));

  if (format === 'xlsx') {
    expect(found.map((table) => table.flatMap((piece) => piece.rows))).toEqual(
      expected.map(({ rows }) => rows.map((row) => row.map((cell) => cell.stored))),
    );
    return;
  }
  const filled = expected.filter(({ rows }) => rows.length > 0);
  expect(names).toHaveLength(filled.length);
  filled.forEach((table, index) => expectPrinted(found[index], table));
}
