import { unzipSync } from 'fflate';
// Unlike the Node entry, this one never unpacks an entry past the size that the archive declares for it.
import readExcelFile from 'read-excel-file/universal';
import { ApiError, createSizeError } from '../../platform/api-error';
import { isBlankCell } from './cells';
import { createFileError } from './create-file-error';
import type { Cell, Sheet } from './types';

const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
/** Excel shows 15 digits, which hides the floating-point error of a formula such as `=150000*1.1`. */
const EXCEL_PRECISION = 15;

function getUnpackedSize(content: Uint8Array): number {
  let byteCount = 0;
  unzipSync(content, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function parseNumber(text: string): number {
  return Number(Number(text).toPrecision(EXCEL_PRECISION));
}

export async function readWorkbook(content: Uint8Array): Promise<Sheet[]> {
  try {
    if (getUnpackedSize(content) > MAX_UNPACKED_BYTES)
      throw createSizeError('importUnpackedBytes', MAX_UNPACKED_BYTES);
    const sheets = await readExcelFile(content, { parseNumber });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: (data as Cell[][]).flatMap((cells, index) =>
        cells.every(isBlankCell) ? [] : [{ rowNumber: index + 1, cells }],
      ),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createFileError('unreadable');
  }
}
