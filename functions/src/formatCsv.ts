export type CsvCell = string | number;

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;
const BYTE_ORDER_MARK = '\uFEFF';

/** Formats `amountCents` as a plain decimal, such as `-4820.50`. */
export function formatCsvAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

/**
 * Formats `rows` for a spreadsheet. A cell that would start a formula gets a leading apostrophe,
 * unless it is a negative amount. The byte order mark makes Excel decode the file as UTF-8.
 */
export async function formatCsv(rows: CsvCell[][]): Promise<string> {
  // Imported on demand, so that admission and payment instances never load it.
  const { default: papaparse } = await import('papaparse');
  return BYTE_ORDER_MARK + papaparse.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
