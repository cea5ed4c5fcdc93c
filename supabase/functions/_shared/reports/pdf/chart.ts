import { MARGIN } from './canvas.ts';
import { type Pages, SECTION_HEIGHT } from './pages.ts';
import { FACES } from './typeface.ts';
import type { Language } from '../../domain/language.ts';
import { formatCell } from '../../domain/report-table.ts';
import type { Chart } from '../definition.ts';
import type { Ink } from '../palette.ts';
import { sumOf } from '../scope.ts';

const NAME_WIDTH = 130;
const NAME_LEADING = 10;
const VALUE_WIDTH = 84;

const seriesInk = (index: number): Ink => (index === 0 ? 'navy' : 'onNavy');

function drawLegend({ page, y }: Pages, names: string[]): void {
  const style = { face: FACES.text, size: 7.5, ink: 'muted', right: true } as const;
  let right = page.width - MARGIN;
  for (const [index, name] of [...names.entries()].reverse()) {
    right -= page.line(name, right, y - 9, style) + 11;
    page.box({ x: right, y: y - 15.3, width: 7, height: 7 }, seriesInk(index), 3.5);
    right -= 12;
  }
}

/** Horizontal bars, each with its name and value. A negative one runs left from the axis. */
export function drawChart(pages: Pages, chart: Chart, language: Language): void {
  const { name, kind, series = [], bars } = chart;
  const thickness = series.length > 1 ? 8 : 11;
  const rowHeight = thickness * Math.max(series.length, 1) + 4;
  const nameStyle = { face: FACES.text, size: 8, ink: 'text' } as const;
  const rows = bars.map((bar) => {
    const lines = nameStyle.face.wrapText(bar.name, (NAME_WIDTH - 8) / nameStyle.size);
    return { values: bar.values, lines, height: rowHeight + (lines.length - 1) * NAME_LEADING };
  });
  pages.reserve(SECTION_HEIGHT + sumOf(rows, (row) => row.height));
  pages.section(name[language]);
  drawLegend(
    pages,
    series.map((it) => it[language]),
  );

  const { page } = pages;
  const all = bars.flatMap((bar) => bar.values);
  const [least, most] = [Math.min(0, ...all), Math.max(0, ...all)];
  const scale = (page.measure - NAME_WIDTH - VALUE_WIDTH) / (most - least || 1);
  const axis = MARGIN + NAME_WIDTH - least * scale;

  for (const { values, lines, height } of rows) {
    const baseline = pages.y + rowHeight / 2 + 2.7;
    lines.forEach((run, index) =>
      page.run(run, MARGIN, baseline + index * NAME_LEADING, nameStyle),
    );
    values.forEach((value, index) => {
      const y = pages.y + 3 + index * thickness;
      const width = Math.max(Math.abs(value) * scale, 0.5);
      const shape = { x: value < 0 ? axis - width : axis, y, width, height: thickness - 2 };
      page.box(shape, value < 0 ? 'danger' : seriesInk(index), 2.5);
      page.line(formatCell(kind, value, language), page.width - MARGIN, y + thickness / 2 + 1.6, {
        face: FACES.figures,
        size: series.length > 1 ? 7 : 8,
        ink: value < 0 ? 'danger' : index === 0 ? 'navy' : 'muted',
        right: true,
        within: VALUE_WIDTH - 8,
      });
    });
    pages.y += height;
  }
}
