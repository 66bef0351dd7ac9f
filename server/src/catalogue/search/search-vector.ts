import { foldModelKey } from '@nahar/shared/catalogue/fold-text';
import { getBatteryKwh } from '@nahar/shared/catalogue/spec-values';
import type { ProductValues } from '../product-values';
import { listFragmentLexemes } from './model-fragments';
import { isNumberWord, splitSegments, splitWords } from './split-words';
import { findTerm, tokenizeText } from './tokenize-text';
import type { UNIT_SPELLINGS } from './trade-terms';

/** PostgreSQL rejects a lexeme over 2 KB, which folding can produce by expanding ligatures. */
const MAX_LEXEME_LENGTH = 200;

/** Shoppers add these words to a search for panels, whether or not a title has them. */
const IMPLIED_PANEL_TERMS = ['solar', 'energy'];

/** Indexes a word from each segment onwards, so that a prefix query finds the middle of a model number. */
function listWordLexemes(word: string): string[] {
  const segments = splitSegments(word);
  const suffixes = segments.map((_, index) => segments.slice(index).join(''));
  const terms = segments.flatMap((segment) => findTerm(segment) ?? []);
  return [...suffixes, ...segments.filter(isNumberWord), ...terms];
}

function listTextLexemes(text: string): string[] {
  return tokenizeText(text).flatMap((token) => {
    const lexemes = token.text.split(' ').flatMap(listWordLexemes);
    return token.term ? [token.term, ...lexemes] : lexemes;
  });
}

function listCapacityLexemes(product: ProductValues): string[] {
  const { watts, capacityAh, specs } = product;
  const kwh = getBatteryKwh(product);
  const capacities: [unknown, keyof typeof UNIT_SPELLINGS][] = [
    [watts, 'watt'],
    [watts && watts >= 1000 ? watts / 1000 : null, 'kilowatt'],
    [kwh, 'kilowatt'],
    [kwh && Math.round(kwh), 'kilowatt'],
    [capacityAh, 'amp'],
    [specs.amps, 'amp'],
    [specs.volts, 'volt'],
    [specs.batteryVolts, 'volt'],
    [specs.crossSection, 'millimetre'],
  ];
  return capacities.flatMap(([value, unit]) => (typeof value === 'number' ? [String(value), unit] : []));
}

/** Returns a product's `tsvector` as text. Lexemes hold only letters, digits, `.` and `_`, so none needs quoting. */
export function buildSearchVector(product: ProductValues): string {
  const lexemes = [
    product.category,
    ...(product.category === 'panel' ? IMPLIED_PANEL_TERMS : []),
    foldModelKey(product.batteryType ?? ''),
    ...(product.specs.inverterKind === 'hybrid' ? ['hybrid'] : []),
    ...listTextLexemes(product.title),
    ...listTextLexemes(product.brand),
    ...listTextLexemes(product.modelKey),
    // The model key is also indexed as one word, so that `SPF5000` finds `SPF 5000 ES`.
    ...listWordLexemes(splitWords(product.modelKey).join('-')),
    ...listCapacityLexemes(product),
  ];
  const uniqueLexemes = [...new Set(lexemes)].filter((lexeme) => lexeme.length <= MAX_LEXEME_LENGTH);
  return [...uniqueLexemes, ...listFragmentLexemes(uniqueLexemes)].join(' ');
}
