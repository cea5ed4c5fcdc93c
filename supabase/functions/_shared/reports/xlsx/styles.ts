import { type Ink, PALETTE } from '../palette.ts';
import { element, MAIN_NAMESPACE, XML_HEAD } from './xml.ts';

interface Style {
  format?: string;
  size?: number;
  bold?: boolean;
  ink?: Ink;
  ground?: Ink;
  align?: 'left' | 'right';
  top?: boolean;
  wrap?: boolean;
}

const TEXT = '@';
const MONEY = '#,##0.00;[Red]\\-#,##0.00';
const COUNT = '#,##0';
const HEADER: Style = { bold: true, ink: 'white', ground: 'navy', wrap: true };
const FIGURE: Style = { bold: true, size: 12, ink: 'navy', ground: 'tint', align: 'right' };

const STYLES = {
  plain: {},
  // The text format keeps "=2+3" text even after someone edits the cell.
  text: { format: TEXT, align: 'left' },
  money: { format: MONEY, align: 'right' },
  count: { format: COUNT, align: 'right' },
  quantity: { align: 'right' },
  month: { format: 'mm\\.yyyy', align: 'left' },
  time: { format: 'dd\\.mm\\.yyyy\\ hh:mm', align: 'left' },
  header: { ...HEADER, align: 'left' },
  numberHeader: { ...HEADER, align: 'right' },
  title: { size: 18, bold: true, ink: 'white', ground: 'navy', align: 'left' },
  subtitle: { ink: 'onNavy', ground: 'navy', align: 'left' },
  section: { size: 12, bold: true, ink: 'accent', align: 'left' },
  name: { ink: 'muted', align: 'left', top: true },
  rowCount: { format: COUNT, align: 'right', top: true },
  value: { format: TEXT, bold: true, align: 'left', wrap: true, top: true },
  warning: { bold: true, ink: 'warning', ground: 'warningGround', align: 'left', wrap: true },
  note: { ink: 'muted', align: 'left', wrap: true },
  figureName: { ink: 'navy', ground: 'tint', align: 'left' },
  moneyFigure: { ...FIGURE, format: MONEY },
  countFigure: { ...FIGURE, format: COUNT },
} satisfies Record<string, Style>;
export type StyleName = keyof typeof STYLES;

export const styleIndex = (name: StyleName): number => Object.keys(STYLES).indexOf(name);

// Lower ids are built in, as are the first two fills.
const FIRST_FORMAT_ID = 164;
const FIRST_FILL_ID = 2;

const list = (tag: string, items: string[]): string =>
  element(tag, { count: items.length }, items.join(''));
const rgb = (ink: Ink): { rgb: string } => ({ rgb: `FF${PALETTE[ink]}` });

export function stylesXml(): string {
  const styles: Style[] = Object.values(STYLES);
  const formats = [...new Set(styles.flatMap((style) => style.format ?? []))];
  const grounds = [...new Set(styles.flatMap((style) => style.ground ?? []))];

  const font = ({ bold, size = 11, ink = 'text' }: Style): string =>
    `<font>${bold ? '<b/>' : ''}<sz val="${size}"/>${element('color', rgb(ink))}<name val="Calibri"/><family val="2"/></font>`;
  const fill = (patternType: string, colour = ''): string =>
    `<fill>${element('patternFill', { patternType }, colour)}</fill>`;
  const cellFormat = ({ format, ground, align, top, wrap }: Style, fontId: number): string =>
    element(
      'xf',
      {
        numFmtId: format ? FIRST_FORMAT_ID + formats.indexOf(format) : 0,
        fontId,
        fillId: ground ? FIRST_FILL_ID + grounds.indexOf(ground) : 0,
        borderId: 0,
        xfId: 0,
        applyNumberFormat: 1,
        applyFont: 1,
        applyFill: 1,
        applyAlignment: 1,
      },
      align &&
        element('alignment', {
          horizontal: align,
          vertical: top ? 'top' : 'center',
          wrapText: wrap ? 1 : 0,
          indent: 1,
        }),
    );

  const parts = [
    list(
      'numFmts',
      formats.map((formatCode, index) =>
        element('numFmt', { numFmtId: FIRST_FORMAT_ID + index, formatCode }),
      ),
    ),
    list('fonts', styles.map(font)),
    list('fills', [
      fill('none'),
      fill('gray125'),
      ...grounds.map((ground) => fill('solid', element('fgColor', rgb(ground)))),
    ]),
    list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    list('cellXfs', styles.map(cellFormat)),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  ];
  return XML_HEAD + element('styleSheet', { xmlns: MAIN_NAMESPACE }, parts.join(''));
}
