import { isolateLtr } from '@nahar/shared/text/bidi';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

const NUMBER = /\d+(?:[,.:/]\d+)*/;
const PHONE_NUMBER = /[+0]\d{2,}(?:[ -]\d{2,})*/;
const LATIN_PHRASE = /(?:\d[\d.,/]{0,12}[ -]?)?[A-Za-z][A-Za-z\d]*(?:[ !-'*-/:-@_]{1,3}[A-Za-z\d]+)*/;
// Plain numbers are matched only so that the `000` of `850,000` does not start a phone number.
const TOKEN_PATTERN = new RegExp(`(${PHONE_NUMBER.source}|${LATIN_PHRASE.source}|${NUMBER.source})`);

function isLtrRun(part: string, index: number): boolean {
  const isToken = index % 2 === 1;
  return isToken && /[A-Za-z +-]/.test(part);
}

/**
 * Keeps phone numbers, model numbers and measurements in order inside Arabic text. A browser gets `<bdi>`
 * elements, so that copied text holds no control characters.
 */
export function isolateLtrRuns(text: string): ReactNode {
  const parts = text.split(TOKEN_PATTERN);
  if (Platform.OS !== 'web')
    return parts.map((part, index) => (isLtrRun(part, index) ? isolateLtr(part) : part)).join('');
  return parts.map((part, index) =>
    isLtrRun(part, index) ? (
      <bdi key={index} dir="ltr">
        {part}
      </bdi>
    ) : (
      part
    ),
  );
}
