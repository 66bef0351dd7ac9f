import { normalizeDigits } from '@nahar/shared/text/digits';
import { normalizeCellText } from '../cell-text';
import type { Cell } from './types';

const EXCERPT_LENGTH = 60;

export function isBlankCell(cell: Cell): boolean {
  return (
    cell === null ||
    cell === '' ||
    (typeof cell === 'string' && normalizeCellText(normalizeDigits(cell)) === '')
  );
}

/** Returns the start of a cell's text, short enough to repeat in a response. */
export function getCellExcerpt(cell: Cell): string {
  return String(cell ?? '')
    .trim()
    .slice(0, EXCERPT_LENGTH);
}
