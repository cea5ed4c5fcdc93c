import { columnLetter } from './rows.ts';
import { stylesXml } from './styles.ts';
import { element, escapeText, MAIN_NAMESPACE, XML_HEAD } from './xml.ts';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MEDIA = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export interface DataSheet {
  name: string;
  columnCount: number;
  rowCount: number;
}

/** The summary is sheet 0. */
export const sheetPath = (index: number): string => `xl/worksheets/sheet${index + 1}.xml`;

function relations(targets: [type: string, path: string][]): string {
  const xml = targets.map(([type, Target], index) =>
    element('Relationship', { Id: `rId${index + 1}`, Type: `${RELATIONS}/${type}`, Target }),
  );
  return XML_HEAD + element('Relationships', { xmlns: `${PACKAGE}/relationships` }, xml.join(''));
}

// The ranges by which a data sheet's filter and its repeated print header are known.
function definedNames({ name, columnCount, rowCount }: DataSheet, index: number): string {
  const range = (cells: string): string => escapeText(`'${name}'!${cells}`);
  const localSheetId = index + 1;
  const filtered = range(`$A$1:$${columnLetter(columnCount - 1)}$${rowCount + 1}`);
  return (
    element('definedName', { name: '_xlnm._FilterDatabase', localSheetId, hidden: 1 }, filtered) +
    element('definedName', { name: '_xlnm.Print_Titles', localSheetId }, range('$1:$1'))
  );
}

/** Everything in a workbook's archive but its sheets, by path. */
export function workbookFiles(summaryName: string, sheets: DataSheet[]): Record<string, string> {
  const names = [summaryName, ...sheets.map((sheet) => sheet.name)];
  const paths = names.map((_, index) => sheetPath(index));
  const override = (path: string, type: string): string =>
    element('Override', { PartName: `/${path}`, ContentType: `${MEDIA}.${type}+xml` });

  const types = [
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    override('xl/workbook.xml', 'sheet.main'),
    override('xl/styles.xml', 'styles'),
    ...paths.map((path) => override(path, 'worksheet')),
  ];
  const listed = names.map((name, index) =>
    element('sheet', { name, sheetId: index + 1, 'r:id': `rId${index + 1}` }),
  );
  const workbook = `<bookViews><workbookView/></bookViews><sheets>${listed.join('')}</sheets><definedNames>${sheets.map(definedNames).join('')}</definedNames>`;

  return {
    '[Content_Types].xml':
      XML_HEAD + element('Types', { xmlns: `${PACKAGE}/content-types` }, types.join('')),
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml':
      XML_HEAD + element('workbook', { xmlns: MAIN_NAMESPACE, 'xmlns:r': RELATIONS }, workbook),
    'xl/_rels/workbook.xml.rels': relations([
      ...paths.map((path): [string, string] => ['worksheet', path.replace('xl/', '')]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': stylesXml(),
  };
}
