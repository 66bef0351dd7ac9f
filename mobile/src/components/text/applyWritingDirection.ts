import { getTextDirection } from '@nahar/shared/text/bidi';
import { Platform } from 'react-native';

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/** Android ignores the `writingDirection` style and follows the first letter, so a mark must precede it. */
export function applyWritingDirection(text: string, direction: 'ltr' | 'rtl'): string {
  if (Platform.OS !== 'android') return text;
  return (getTextDirection(text) ?? direction) === direction ? text : DIRECTION_MARKS[direction] + text;
}
