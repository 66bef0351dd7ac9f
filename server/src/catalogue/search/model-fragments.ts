// A fragment is a part of a model number that starts inside a run of letters or digits: `km585` of `jkm585n`.

const MIN_FRAGMENT_LENGTH = 4;

/** Shorter text, or text without both a digit and a letter, would match unrelated products. */
export function isModelFragment(text: string): boolean {
  return text.length >= MIN_FRAGMENT_LENGTH && /\d/.test(text) && /[a-z]/.test(text);
}

/** The prefix keeps queries for plain words and capacities from matching a fragment. */
export function toFragmentLexeme(fragment: string): string {
  return `_${fragment}`;
}

function listSuffixes(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(index));
}

/** Indexes each model number among `lexemes` from every character at which no lexeme starts yet. */
export function listFragmentLexemes(lexemes: string[]): string[] {
  const suffixes = new Set(lexemes.filter(isModelFragment).flatMap(listSuffixes));
  return [...suffixes]
    .filter((suffix) => isModelFragment(suffix) && !lexemes.includes(suffix))
    .map(toFragmentLexeme);
}
