import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { createSizeError } from '../../platform/api-error';
import { isBlankCell } from './cells';
import { createFileError } from './create-file-error';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './find-header';
import type { Sheet, SheetRow } from './types';

const DELIMITERS = [',', ';', '\t', '|', '؛', '،'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
/** Excel reads this line as the delimiter and does not number it as a row. */
const SEPARATOR_LINE = /^sep=.\r?\n/i;
/** Excludes the delimiter-only lines, up to a million, that Excel appends for formatted empty rows. */
const THROUGH_LAST_FILLED_LINE = /^.*[^,;\s][^\r\n]*/s;
/** As many as an Excel sheet has. */
const MAX_COLUMN_COUNT = 16_384;

interface ParseOptions {
  delimiter: string;
  maxRowCount: number;
  /** Set for a sample, which may end inside a quoted cell. */
  skipErrors?: boolean;
}

class RowLimitReached extends Error {}

function parseRows(text: string, { delimiter, maxRowCount, skipErrors = false }: ParseOptions): SheetRow[] {
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_error: skipErrors,
      on_record(cells, { records, empty_lines }) {
        if (cells.length > MAX_COLUMN_COUNT) throw createSizeError('importColumnCount', MAX_COLUMN_COUNT);
        if (!cells.every(isBlankCell)) rows.push({ rowNumber: records + empty_lines, cells });
        if (rows.length === maxRowCount) throw new RowLimitReached();
        return null;
      },
    });
  } catch (error) {
    if (error instanceof RowLimitReached) return rows;
    if (!(error instanceof CsvError)) throw error;
    const reason = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'unclosed_quote' : 'unreadable';
    throw createFileError(reason, Number(error.records) + Number(error.empty_lines) + 1);
  }
  return rows;
}

/** Returns the delimiter under which the header names the most columns. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const header = findHeader(
      parseRows(sample, { delimiter, maxRowCount: HEADER_SEARCH_ROW_COUNT, skipErrors: true }),
    );
    return { delimiter, columnCount: header?.columns.length ?? 0 };
  });
  return candidates.reduce((best, candidate) => (candidate.columnCount > best.columnCount ? candidate : best))
    .delimiter;
}

/** Reads up to `maxRowCount` filled rows of a UTF-8 CSV file. */
export function readCsv(content: Uint8Array, maxRowCount: number): Sheet {
  // ASCII text saved as UTF-16 is valid UTF-8, apart from its NUL bytes.
  if (!isUtf8(content) || content.includes(0)) throw createFileError('encoding');
  const fullText = new TextDecoder().decode(content).replace(SEPARATOR_LINE, '');
  const text = THROUGH_LAST_FILLED_LINE.exec(fullText)?.[0] ?? '';
  return { name: '', rows: parseRows(text, { delimiter: findDelimiter(text), maxRowCount }) };
}
