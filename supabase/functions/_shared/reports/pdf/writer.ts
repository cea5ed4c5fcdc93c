import { Buffer } from 'node:buffer';

import { PDF, PdfArray, PdfName, PdfRef } from '@libpdf/core';

import type { Canvas } from './canvas.ts';
import { drawChart } from './chart.ts';
import { drawCover, drawMarks } from './cover.ts';
import { drawRunningHeader, Pages } from './pages.ts';
import { TableDrawer } from './table.ts';
import { RESOURCES_OBJECT_NUMBER, TEMPLATE_BASE64 } from './template.generated.ts';
import { type Language, LOCALES } from '../../domain/language.ts';
import { BRAND, FILE_WORDS, headingOf, wordPart } from '../heading.ts';
import type { Writer, WriterSetup } from '../writer.ts';

const BATCH_ROWS = 2000;
// One step builds one whole part.
const PART_ROWS = 7000;
const PART_PAGES = 130;

const PAGE_NAMES: Record<Language, (number: number, count: number) => string> = {
  en: (number, count) => `Page ${number} of ${count}`,
  uk: (number, count) => `Сторінка ${number} з ${count}`,
};

function addPages(document: PDF, pages: Pages, runningTitle: string): void {
  const createContent = (canvas: Canvas): PdfRef =>
    document.createStream({ Filter: PdfName.of('FlateDecode') }, canvas.deflateContent());
  const portraitHeader = createContent(drawRunningHeader(runningTitle, false));
  const landscapeHeader = createContent(drawRunningHeader(runningTitle, true));

  pages.all.forEach((page, index) => {
    const header = page.landscape ? landscapeHeader : portraitHeader;
    const content = createContent(page);
    const { dict } = document.addPage({ width: page.width, height: page.height });
    dict.set('Resources', PdfRef.of(RESOURCES_OBJECT_NUMBER));
    dict.set('Contents', index === 0 ? content : PdfArray.of(header, content));
  });
}

export async function openPdf({ scope, content, pace }: WriterSetup): Promise<Writer> {
  const { language } = scope;
  const heading = headingOf(scope, content);
  const title = `${heading.title} · ${heading.subtitle}`;

  const template = Buffer.from(TEMPLATE_BASE64, 'base64');
  const document = await PDF.load(template);
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setAuthor(scope.author);
  document.setCreator(BRAND);
  document.setCreationDate(new Date(scope.createdAt));
  document.setLanguage(LOCALES[language]);

  const pages = new Pages();
  const firstPage = pages.page;
  drawCover(pages, heading, language);
  if (!content.empty && content.chart.bars.length > 0) drawChart(pages, content.chart, language);

  let drawer: TableDrawer | undefined;
  let rowCount = 0;

  return {
    batchRows: Math.ceil(BATCH_ROWS * pace),

    add({ table, rows, last }) {
      if (drawer?.table !== table) {
        if (rows.length === 0) return;
        drawer = new TableDrawer(pages, table, language);
      }
      drawer.add(rows, last);
      rowCount += rows.length;
    },

    isFull: () => rowCount >= PART_ROWS * pace || pages.all.length >= PART_PAGES,

    async close(part) {
      const ofParts = wordPart(part, language);
      const marks = [scope.provisional && FILE_WORDS.provisional[language], ofParts?.name];
      drawMarks(
        firstPage,
        marks.flatMap((mark) => mark || []),
        ofParts?.note,
      );
      pages.footers(
        `${FILE_WORDS.notInvoice[language]} ${FILE_WORDS.units[language]}`,
        (number, count) =>
          (ofParts ? `${ofParts.name} · ` : '') + PAGE_NAMES[language](number, count),
      );
      addPages(document, pages, `${scope.companyName} · ${title}`);
      // An incremental save appends to the template without traversing its objects.
      return { chunks: [await document.save({ incremental: true })] };
    },
  };
}
