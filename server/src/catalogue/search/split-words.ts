import { foldText } from '@nahar/shared/catalogue/fold-text';

/** A Latin word, a number or a model number with its inner punctuation; or a run of letters of another script. */
const WORD = /[a-z0-9]+(?:[-_/.()]+[a-z0-9]+)*|[^\P{L}a-z]+/gu;
const SEGMENT = /\d+(?:\.\d+)?|\p{L}+/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** The `²` of `mm²`, which folds to a digit. */
const SQUARE_EXPONENT = /(?<=mm|ملم|مم)2(?!\d)/g;
/** Repeats, so that a word which itself begins with these letters is the same with and without the article. */
const DEFINITE_ARTICLE = /^(?:ال)+(?=..)/;

/** Writes `5,000` and `5.000` as `5000`, and `5.0` as `5`. */
function normalizeNumbers(text: string): string {
  return text
    .replaceAll('٫', '.')
    .replace(/(?<=\d)[,٬](?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)\.(?=\d\d0(?!\d))/g, '')
    .replace(/(?<=\d)\.0+(?!\d)/g, '');
}

/** Splits text into folded words. Products, queries and the vocabulary all go through this. */
export function splitWords(text: string): string[] {
  const foldedText = normalizeNumbers(foldText(text)).replace(DASHES, '-').replace(SQUARE_EXPONENT, '');
  return (foldedText.match(WORD) ?? []).map((word) => word.replace(DEFINITE_ARTICLE, ''));
}

/** Splits a word at punctuation and between letters and digits: `jkm585n-72` gives `jkm`, `585`, `n`, `72`. */
export function splitSegments(word: string): string[] {
  return word.match(SEGMENT) ?? [];
}

export function isNumberWord(word: string): boolean {
  return /^\d+(?:\.\d+)?$/.test(word);
}
