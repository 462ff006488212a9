import writeWorkbook from 'write-excel-file/node';

const cellOf = (value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy hh:mm' } : value);

/** An `.xlsx` file, from each sheet's name and its rows of values. */
export const workbook = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((values) => values.map(cellOf)),
    })),
  ).toBuffer();
