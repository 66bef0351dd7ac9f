import type { Language } from '../language';
import { PHOTO_URL_PATTERN } from '../media/photo-url';
import { getTextDirection } from '../text/bidi';

const WORDS_PER_MINUTE = 130;
const DIAGRAM_URL_PATTERN = /^\/api\/diagrams\/[a-z-]{1,60}\.webp$/;
const SERVER_IMAGE_URLS = /\/api\/[\w/-]{1,100}\.webp/g;

export function isDiagramUrl(url: string): boolean {
  return DIAGRAM_URL_PATTERN.test(url);
}

/** Lessons show only uploads and shipped diagrams, so that reading one contacts no other host. */
export function isLessonImageUrl(url: string): boolean {
  return isDiagramUrl(url) || PHOTO_URL_PATTERN.test(url);
}

/** Returns the distinct image URLs, in inline and reference syntax alike. */
export function extractImageUrls(markdown: string): string[] {
  return [...new Set(markdown.match(SERVER_IMAGE_URLS))].filter(isLessonImageUrl);
}

/** Returns null for a link that must not open, such as `javascript:`, `tel:` or `//host`. */
export function getLinkKind(url: string): 'web' | 'app' | null {
  if (/^https?:\/\/[^\s/\\]/i.test(url)) return 'web';
  return /^\/(?!\/|api\/)[^\s\\]*$/.test(url) ? 'app' : null;
}

/** Returns the tokens that contain a letter, leaving out link targets. */
function listWords(markdown: string): string[] {
  const tokens = markdown.replace(/\]\([^()]*\)/g, '').split(/\s+/);
  return tokens.filter((token) => getTextDirection(token) !== null);
}

export function countWords(markdown: string): number {
  return listWords(markdown).length;
}

/** Returns the language of most words, so that an Arabic lesson may begin with a Latin term. */
export function detectLanguage(markdown: string): Language {
  const words = listWords(markdown);
  const latinWords = words.filter((word) => getTextDirection(word) === 'ltr');
  return latinWords.length > words.length / 2 ? 'en' : 'ar';
}

export function estimateReadingMinutes(markdown: string): number {
  return Math.max(1, Math.ceil(countWords(markdown) / WORDS_PER_MINUTE));
}
