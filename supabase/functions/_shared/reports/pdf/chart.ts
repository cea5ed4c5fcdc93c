import { MARGIN } from './canvas.ts';
import { type Pages, SECTION_HEIGHT } from './pages.ts';
import type { Language } from '../../domain/language.ts';
import { formatCell } from '../../domain/report-table.ts';
import type { Chart } from '../definition.ts';
import type { Ink } from '../palette.ts';

const NAME_WIDTH = 130;
const VALUE_WIDTH = 76;

const seriesInk = (index: number): Ink => (index === 0 ? 'navy' : 'onNavy');

function drawLegend({ page, faces, y }: Pages, names: string[]): void {
  const style = { face: faces.text, size: 7.5, ink: 'muted', right: true } as const;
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
  pages.reserve(SECTION_HEIGHT + bars.length * rowHeight);
  pages.section(name[language]);
  drawLegend(
    pages,
    series.map((it) => it[language]),
  );

  const { page, faces } = pages;
  const all = bars.flatMap((bar) => bar.values);
  const [least, most] = [Math.min(0, ...all), Math.max(0, ...all)];
  const scale = (page.measure - NAME_WIDTH - VALUE_WIDTH) / (most - least || 1);
  const axis = MARGIN + NAME_WIDTH - least * scale;

  for (const bar of bars) {
    page.line(bar.name, MARGIN, pages.y + rowHeight / 2 + 2.7, {
      face: faces.text,
      size: 8,
      ink: 'text',
      within: NAME_WIDTH - 8,
    });
    bar.values.forEach((value, index) => {
      const y = pages.y + 3 + index * thickness;
      const width = Math.max(Math.abs(value) * scale, 0.5);
      const shape = { x: value < 0 ? axis - width : axis, y, width, height: thickness - 2 };
      page.box(shape, value < 0 ? 'danger' : seriesInk(index), 2.5);
      page.line(formatCell(kind, value, language), page.width - MARGIN, y + thickness / 2 + 1.6, {
        face: faces.figures,
        size: series.length > 1 ? 7 : 8,
        ink: value < 0 ? 'danger' : index === 0 ? 'navy' : 'muted',
        right: true,
        within: VALUE_WIDTH - 8,
      });
    });
    pages.y += rowHeight;
  }
}
