// Renders each lesson diagram from SVG to the WebP that the server sends, so that readers need no font.
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { resolveServerPath } from '@nahar/server/platform/server-path';
import { CATEGORIES, type Category } from '@nahar/shared/catalogue/types';
import sharp from 'sharp';

const DIAGRAMS_DIRECTORY = resolveServerPath('content', 'diagrams');
const FONT_WEIGHTS = ['500Medium', '700Bold'];
/** Three pixels per SVG unit. */
const DENSITY_DPI = 216;

/** sharp keeps a `fontfile` registered for the rest of the process, for SVG text too. */
async function registerFont(weight: string): Promise<void> {
  const fontfile = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`,
  );
  await sharp({ text: { text: weight, fontfile } })
    .png()
    .toBuffer();
}

/** Wraps the app's drawing of a category as a symbol, for `<use href="#panel">`. */
async function readCategorySymbol(category: Category): Promise<string> {
  const drawing = await readFile(
    new URL(`../mobile/src/assets/art/${category}.svg`, import.meta.url),
    'utf8',
  );
  return drawing.replace('<svg', `<symbol id="${category}"`).replace('</svg>', '</symbol>');
}

for (const weight of FONT_WEIGHTS) await registerFont(weight);
const symbols = await Promise.all(CATEGORIES.map(readCategorySymbol));
const sourceNames = (await readdir(DIAGRAMS_DIRECTORY)).filter((name) => name.endsWith('.svg'));

for (const sourceName of sourceNames) {
  const sourcePath = path.join(DIAGRAMS_DIRECTORY, sourceName);
  const source = await readFile(sourcePath, 'utf8');
  const svg = source.replace('</svg>', `<defs>${symbols.join('')}</defs></svg>`);
  await sharp(Buffer.from(svg), { density: DENSITY_DPI })
    .webp({ quality: 80, smartSubsample: true })
    .toFile(sourcePath.replace(/\.svg$/, '.webp'));
}
console.log(`Rendered ${sourceNames.length} diagrams in ${DIAGRAMS_DIRECTORY}`);
