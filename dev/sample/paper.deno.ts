import { breakTextIntoLines, PageSizes, PDFDocument, rgb } from 'npm:@cantoo/pdf-lib@2.11.1';

import type { Paper } from './paper.ts';
import { embedMontserrat } from '../assets/montserrat.deno.ts';

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const MEASURE = WIDTH - 2 * MARGIN;
const ROW_HEIGHT = 22;
const NAVY = rgb(0, 0.055, 0.24);
const RED = rgb(0.9, 0.06, 0.18);
const INK = rgb(0.13, 0.13, 0.13);
const TINT = rgb(0.92, 0.94, 1);
const WHITE = rgb(1, 1, 1);

const paper: Paper = await new Response(Deno.stdin.readable).json();
const pdf = await PDFDocument.create();
const mediumFont = await embedMontserrat(pdf, 'Medium');
const boldFont = await embedMontserrat(pdf, 'Bold');
const page = pdf.addPage(PageSizes.A4);
pdf.setTitle(paper.title);

/** Writes wrapped text downwards from `top`, and gives where it ends. */
function write(
  text: string,
  top: number,
  {
    left = MARGIN,
    width = MEASURE,
    size = 9.5,
    bold = false,
    color = INK,
    alignRight = false,
  } = {},
): number {
  const font = bold ? boldFont : mediumFont;
  const widthOf = (line: string): number => font.widthOfTextAtSize(line, size);
  const lines = breakTextIntoLines(text, [' '], width, widthOf);
  lines.forEach((line, index) => {
    const x = alignRight ? left + width - widthOf(line) : left;
    page.drawText(line, { x, y: HEIGHT - top - size * (1 + 1.5 * index), size, font, color });
  });
  return top + lines.length * size * 1.5;
}

function fill(left: number, top: number, width: number, height: number, color = TINT): void {
  page.drawRectangle({ x: left, y: HEIGHT - top - height, width, height, color });
}

fill(0, 0, WIDTH, 64, NAVY);
[8, 13, 18].forEach((height, index) =>
  fill(MARGIN + 6 * index, 40 - height, 4, height, index === 2 ? RED : WHITE),
);
write('Liniya', 22, { left: MARGIN + 26, size: 18, bold: true, color: WHITE });

let top = write(paper.title, 92, { size: 16, bold: true, color: NAVY });
top = write(paper.subtitle, top) + 14;
write(paper.place, top, { bold: true });
top = write(paper.date, top, { bold: true, alignRight: true }) + 10;
top = write(paper.preamble, top) + 8;

paper.clauses.forEach((clause, index) => {
  write(`${index + 1}.`, top, { bold: true, color: RED });
  top = write(clause, top, { left: MARGIN + 18, width: MEASURE - 18 }) + 6;
});

top += 10;
paper.table.forEach((cells, row) => {
  const width = (MEASURE - 16) / cells.length;
  if (row === 0) fill(MARGIN, top, MEASURE, ROW_HEIGHT);
  cells.forEach((cell, column) => {
    const alignRight = column === cells.length - 1;
    write(cell, top + 5, {
      left: MARGIN + 8 + column * width,
      width,
      size: 9,
      bold: row === 0,
      alignRight,
    });
  });
  top += ROW_HEIGHT;
  fill(MARGIN, top, MEASURE, 1);
});

paper.parties.forEach(([role = '', ...details], index) => {
  const column = { left: MARGIN + (index * MEASURE) / 2, width: MEASURE / 2 - 20 };
  write(
    details.join('\n'),
    write(role, top + 28, { ...column, bold: true, color: RED }) + 2,
    column,
  );
});

write(paper.footer, HEIGHT - MARGIN, { size: 8 });

await new Blob([await pdf.save()]).stream().pipeTo(Deno.stdout.writable);
