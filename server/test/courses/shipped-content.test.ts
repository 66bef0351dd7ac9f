import { productsQuerySchema } from '@nahar/shared/catalogue/listing-schemas';
import { countWords } from '@nahar/shared/courses/lesson-markdown';
import { lessonSchema } from '@nahar/shared/courses/schemas';
import { COURSE_TOPICS } from '@nahar/shared/courses/types';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const { items: summaries } = await server.guest.get('/courses');
const courses = await Promise.all(summaries.map(({ id }) => server.guest.get(`/courses/${id}`)));

const SCREEN_PATHS = ['/planner', '/products', '/stores', '/orders'];
const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const UNIT = String.raw`(?: [\p{L}\p{M}]+){0,2}`;
const EQUATION = new RegExp(`(${NUMBER}${UNIT}(?: [×÷+−] ${NUMBER}${UNIT})+) = (${NUMBER})`, 'gu');
const OPERATIONS = { '×': (a, b) => a * b, '÷': (a, b) => a / b, '+': (a, b) => a + b, '−': (a, b) => a - b };

function parseNumber(text) {
  return Number(text.replaceAll(',', ''));
}

/** Evaluates in reading order; no lesson mixes operators of different precedence. */
function evaluateExpression(expression) {
  const terms = `+ ${expression}`.matchAll(new RegExp(`([×÷+−]) (${NUMBER})`, 'g'));
  return [...terms].reduce(
    (value, [, operator, operand]) => OPERATIONS[operator](value, parseNumber(operand)),
    0,
  );
}

test('a fresh database has one course for each topic', () => {
  expect(courses.map((course) => course.topic)).toEqual(COURSE_TOPICS);
});

test.each(courses)('course $topic has at least five lessons', ({ lessons }) => {
  expect(lessons.length).toBeGreaterThanOrEqual(5);
});

test('the SVG source of a diagram is not served', async () => {
  expect((await server.guest.request('GET', '/diagrams/sun-hours.svg')).code).toBe('not_found');
});

describe.each(courses.flatMap((course) => course.lessons))('lesson $title', (lesson) => {
  const { bodyMarkdown, imageUrls } = lesson;

  test('has more than 350 words', () => {
    expect(countWords(bodyMarkdown)).toBeGreaterThan(350);
  });

  test('has a safety warning', () => {
    expect(bodyMarkdown).toContain('> **تحذير:**');
  });

  test("passes the editor's validation", () => {
    expect(lessonSchema.isValidSync(lesson)).toBe(true);
  });

  test('has correct arithmetic, to the precision that it states', () => {
    const equations = [...bodyMarkdown.matchAll(EQUATION)];
    expect(equations).toHaveLength(bodyMarkdown.match(/= \d/g)?.length ?? 0);
    for (const [equation, expression, result] of equations) {
      const fractionDigitCount = result.split('.')[1]?.length ?? 0;
      expect(evaluateExpression(expression), equation).toBeCloseTo(parseNumber(result), fractionDigitCount);
    }
  });

  test('lists its pictures in imageUrls', () => {
    const embeddedUrls = [...bodyMarkdown.matchAll(/!\[.+?\]\((.+?)\)/g)].map(([, url]) => url);
    expect(imageUrls).toEqual(embeddedUrls);
  });

  test('has pictures that a guest can download', async () => {
    expect(imageUrls).not.toEqual([]);
    for (const url of imageUrls) {
      const metadata = await sharp(await server.guest.get(url)).metadata();
      expect(metadata).toMatchObject({ format: 'webp', width: 1200, height: 900 });
    }
  });

  test('links to screens of the app, with valid catalogue filters', () => {
    const links = [...bodyMarkdown.matchAll(/(?<!!)\[[^\]]+\]\((.+?)\)/g)].map(
      ([, url]) => new URL(url, server.url),
    );
    expect(links).not.toEqual([]);
    for (const { pathname, searchParams } of links) {
      expect(SCREEN_PATHS).toContain(pathname);
      const filters = productsQuerySchema.validateSync(Object.fromEntries(searchParams), {
        stripUnknown: true,
      });
      expect(Object.keys(filters)).toEqual(expect.arrayContaining([...searchParams.keys()]));
    }
  });
});
