import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { drawChart } from './chart.ts';
import { drawCover, drawMarks } from './cover.ts';
import { Pages } from './pages.ts';
import { TableDrawer } from './table.ts';
import { embedTypefaces } from './typeface.ts';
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

function addPages(document: PDFDocument, { all, faces }: Pages): void {
  const { context } = document;
  const fonts = Object.fromEntries(Object.values(faces).map(({ key, font }) => [key, font.ref]));
  const resources = context.register(context.obj({ Font: fonts }));
  for (const page of all) {
    page.flushOperators();
    const contents = page.streams.map((bytes) =>
      context.register(context.stream(bytes, { Filter: 'FlateDecode' })),
    );
    const { node } = document.addPage([page.width, page.height]);
    node.set(PDFName.Resources, resources);
    node.set(PDFName.Contents, context.obj(contents));
  }
}

export async function openPdf({ scope, content, pace }: WriterSetup): Promise<Writer> {
  const { language } = scope;
  const heading = headingOf(scope, content);
  const title = `${heading.title} · ${heading.subtitle}`;

  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setAuthor(scope.author);
  document.setCreator(BRAND);
  document.setCreationDate(new Date(scope.createdAt));
  document.setLanguage(LOCALES[language]);

  const pages = new Pages(await embedTypefaces(document), `${scope.companyName} · ${title}`);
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
        pages.faces,
        marks.flatMap((mark) => mark || []),
        ofParts?.note,
      );
      pages.footers(
        `${FILE_WORDS.notInvoice[language]} ${FILE_WORDS.units[language]}`,
        (number, count) =>
          (ofParts ? `${ofParts.name} · ` : '') + PAGE_NAMES[language](number, count),
      );
      addPages(document, pages);
      const bytes = await document.save({ useObjectStreams: false, objectsPerTick: Infinity });
      return { chunks: [bytes] };
    },
  };
}
