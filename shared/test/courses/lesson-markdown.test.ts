import { expect, test } from 'vitest';
import {
  detectLanguage,
  extractImageUrls,
  getLinkKind,
  isLessonImageUrl,
} from '../../src/courses/lesson-markdown';

const DIAGRAM_URL = '/api/diagrams/sun-hours.webp';
const UPLOAD_URL = '/api/media/01900000-0000-7000-8000-000000000001/full.webp';

test.each([
  ['https://example.com/guide', 'web'],
  ['HTTP://example.com', 'web'],
  ['/planner', 'app'],
  ['/products?category=panel', 'app'],
  ['javascript:alert(1)', null],
  ['data:text/html,text', null],
  ['tel:+9647701234567', null],
  ['//example.com', null],
  ['/\\example.com', null],
  ['/api/me/export', null],
  ['planner', null],
])('the kind of link %s is %s', (url, expected) => {
  expect(getLinkKind(url)).toBe(expected);
});

test.each([
  `https://example.com${DIAGRAM_URL}`,
  `//example.com${UPLOAD_URL}`,
  '/api/diagrams/../me.webp',
  'data:image/png;base64,AA',
])('%s is not a lesson image', (url) => {
  expect(isLessonImageUrl(url)).toBe(false);
});

test('extracts inline and reference images, each once', () => {
  const markdown = `![a](${DIAGRAM_URL}) ![b](${DIAGRAM_URL} "title") ![c][photo]\n\n[photo]: ${UPLOAD_URL}`;
  expect(extractImageUrls(markdown)).toEqual([DIAGRAM_URL, UPLOAD_URL]);
});

test.each([
  ['MPPT هو منظّم الشحن الأفضل', 'ar'],
  ['نهار means daylight', 'en'],
])('the language of "%s" is %s', (markdown, expected) => {
  expect(detectLanguage(markdown)).toBe(expected);
});
