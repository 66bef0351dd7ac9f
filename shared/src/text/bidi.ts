const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the groups of a phone number, model number or range in order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Keeps user text of unknown direction from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Returns the direction of the first letter, or null for text without letters. */
export function getTextDirection(text: string): 'rtl' | 'ltr' | null {
  const firstLetter = /[A-Za-z\u0621-\u064a\u0671-\u06d3]/.exec(text)?.[0];
  if (!firstLetter) return null;
  return /[A-Za-z]/.test(firstLetter) ? 'ltr' : 'rtl';
}
