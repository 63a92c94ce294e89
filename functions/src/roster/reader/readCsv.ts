import { isUtf8 } from 'node:buffer';
import { hasHeader, HEADER_SEARCH_ROW_COUNT } from './headings';
import { RosterFileError, type Table } from './rosterFile';

const SAMPLE_BYTES = 4096;
const DELIMITERS = [',', ';', '\t', '|'];
// Excel hides this line, so it does not count as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=.*\n/i;

/**
 * A list of names has too little prose for chardet to tell single-byte code pages apart. A file
 * that is not Unicode is therefore read as Windows-1252, which Excel uses in South Africa.
 */
export async function decodeText(bytes: Buffer) {
  const { default: chardet } = await import('chardet');
  const { default: iconv } = await import('iconv-lite');
  // chardet takes seconds on a large file, so it sees only a sample, which reveals UTF-16 or 32.
  const unicodeEncoding = isUtf8(bytes)
    ? 'UTF-8'
    : chardet.detect(bytes.subarray(0, SAMPLE_BYTES))?.match(/^UTF-(16|32).+/)?.[0];
  return {
    text: iconv.decode(bytes, unicodeEncoding ?? 'windows-1252'),
    isCodePageAssumed: unicodeEncoding === undefined,
  };
}

/** Returns no table when `text` has no row of headings. */
export async function parseCsv(text: string): Promise<Table[]> {
  const { default: papaparse } = await import('papaparse');
  const csv = text.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');

  // Papa Parse's own guess compares field counts, which title rows distort.
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT };
    return hasHeader(papaparse.parse<string[]>(csv, options).data);
  });
  if (delimiter === undefined) return [];

  const rows: string[][] = [];
  let rowNumber = 0;
  papaparse.parse<string[]>(csv, {
    delimiter,
    step({ data: cells, errors }) {
      rowNumber += 1;
      // A broken quote swallows the rows after it, whose students would then count as absent.
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new RosterFileError(
          `Row ${rowNumber} has a stray quotation mark ("). Remove it and save the file again.`,
          rowNumber,
        );
      }
      // Excel can save a million empty rows after the last student.
      if (cells.some((cell) => cell !== '')) rows[rowNumber - 1] = cells;
    },
  });
  return [{ sheetName: null, rows }];
}
