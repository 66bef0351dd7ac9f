import type { ColumnKey } from '@nahar/shared/price-lists/columns';

const SINGLE_LINE_KEYS: (ColumnKey | undefined)[] = ['title', 'brand', 'modelKey'];
const DASH_PATTERN = /^\s*[-–—]\s*$/;
/** Control characters other than tab and line feed, and noncharacters. A workbook does not keep them. */
const UNPRINTABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\ufffd]/gu;

/** A dash stands for "no value". */
export function isDash(text: string): boolean {
  return DASH_PATTERN.test(text);
}

/** Returns text as it is after an export and an import. The result is also safe to store in PostgreSQL. */
export function normalizeCellText(text: string, key?: ColumnKey): string {
  const printableText = text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE_CHARACTERS, '').trim();
  return SINGLE_LINE_KEYS.includes(key) ? printableText.replace(/\s+/g, ' ') : printableText;
}
