import { normalizeDigits } from '../text/digits';

const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670]/g;
const SPACES_AND_DASHES = /[\s_\u2010-\u2015\u2212-]/g;

/** Folds what people type interchangeably: case, digits, diacritics, hamza forms, ة/ه, ى/ي and Persian letters. */
export function foldText(text: string): string {
  // NFKD separates a hamza from its seat letter, so it is removed with the diacritics.
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ةەھ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/[کگ]/g, 'ك')
    .replace(/ڤ/g, 'ف')
    .replace(/پ/g, 'ب')
    .replace(/چ/g, 'ج');
}

/** Two model keys name the same item when this returns the same non-empty text for both. */
export function foldModelKey(modelKey: string): string {
  return foldText(modelKey).replace(SPACES_AND_DASHES, '');
}
