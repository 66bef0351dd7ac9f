import type { LocalizedText } from '@nahar/shared/language';

/** Each language in its own words, so that it can be found from the other one. */
export const LANGUAGE_NAMES: LocalizedText = { ar: 'العربية', en: 'English' };

/** Shown in the Arabic interface on a device that is set to English. */
export const ENGLISH_SUGGESTION = 'Continue in English';
