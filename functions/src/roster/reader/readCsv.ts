import { hasHeader, HEADER_SEARCH_ROW_COUNT } from './headings';
import { RosterFileError, type Table } from './rosterFile';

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
  const unicodeEncoding = chardet.analyse(bytes).find(({ name }) => name.startsWith('UTF'))?.name;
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

  const { data: rows, errors } = papaparse.parse<string[]>(csv, { delimiter });
  // A broken quote swallows the rows after it, whose students would then count as absent.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new RosterFileError(
      `Row ${rowNumber} has a stray quotation mark ("). Remove it and save the file again.`,
      rowNumber,
    );
  }
  return [{ sheetName: null, rows }];
}
