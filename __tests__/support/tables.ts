import { Workbook } from 'exceljs';

/** An XLSX file from { sheet name: rows }, written by another library than the one that reads it. */
export async function workbook(sheets, adjust = () => undefined) {
  const book = new Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  adjust(book);
  return Buffer.from(await book.xlsx.writeBuffer());
}

export const csv = (...rows) => Buffer.from(rows.join('\n'));

/** "Номер;Підпис" and "0501234567;Їдальня", as Excel saves plain CSV on a Ukrainian Windows. */
export const WINDOWS_1251 = Buffer.from(
  '\xCD\xEE\xEC\xE5\xF0;\xCF\xB3\xE4\xEF\xE8\xF1\r\n0501234567;\xAF\xE4\xE0\xEB\xFC\xED\xFF\r\n',
  'latin1',
);
