import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ApiError, createSizeError } from '../../platform/api-error';
import { isBlankCell } from './cells';
import { createFileError } from './create-file-error';
import type { Cell, Sheet } from './types';

const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
/** Excel shows 15 digits, which hides the floating-point error of a formula such as `=150000*1.1`. */
const EXCEL_PRECISION = 15;

/** Sums the declared sizes. fflate never unpacks an entry past its declared size. */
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

/** The reader returns `#N/A` and other formula errors as empty cells, which would skip a price unnoticed. */
function convertErrorCellsToText(content: Uint8Array): Uint8Array {
  const files = unzipSync(content);
  for (const [name, bytes] of Object.entries(files)) {
    if (!name.startsWith('xl/worksheets/')) continue;
    const xml = Buffer.from(bytes).toString();
    if (xml.includes(' t="e"')) files[name] = Buffer.from(xml.replace(/(<[^<>]*) t="e"/g, '$1 t="str"'));
  }
  return zipSync(files, { level: 0 });
}

function parseNumber(text: string): number {
  return Number(Number(text).toPrecision(EXCEL_PRECISION));
}

export async function readWorkbook(content: Uint8Array): Promise<Sheet[]> {
  try {
    if (getUnpackedSize(content) > MAX_UNPACKED_BYTES)
      throw createSizeError('importUnpackedBytes', MAX_UNPACKED_BYTES);
    const sheets = await readExcelFile(convertErrorCellsToText(content), { parseNumber });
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
