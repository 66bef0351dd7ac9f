import type { FileErrorReason } from '@nahar/shared/price-lists/types';
import { encodeIssue } from '@nahar/shared/validation/issues';
import { ApiError } from '../../platform/api-error';

const MESSAGES: Record<FileErrorReason, string> = {
  encoding:
    'The file is not UTF-8 text. In Excel, use Save As and choose "CSV UTF-8" or "Excel Workbook (.xlsx)"',
  legacy_excel: 'The file is an .xls or password-protected workbook. Save it as .xlsx without a password',
  no_header: 'No header row was found. It must name the sku or title column and at least one other column',
  unclosed_quote: 'A quoted cell has no closing quotation mark',
  unreadable: 'The file is not a readable .xlsx or .csv file',
};

export function createFileError(reason: FileErrorReason, row?: number): ApiError {
  return new ApiError('invalid_input', MESSAGES[reason] + (row ? ` (row ${row})` : ''), {
    fields: { file: encodeIssue('invalid') },
    reason,
    row,
  });
}
