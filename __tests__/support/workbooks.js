import ExcelJS from 'exceljs';

/** A workbook's only sheet, and its rows of values, as exceljs reads them. */
export async function readWorkbook(bytes) {
  const book = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const [sheet] = book.worksheets;
  const rows = sheet
    .getRows(1, sheet.rowCount)
    .map(row => sheet.columns.map((_, index) => row.getCell(index + 1).value));
  return { book, sheet, rows };
}
