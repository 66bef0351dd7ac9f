import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ICON_GLYPHS } from '../src/components/icons/glyphs';

const ICON_FONT_PREFIX = 'MaterialDesignIcons';

/** Latin-1, Arabic with its Kurdish and Persian letters, punctuation, arrows and mathematical signs. */
const TEXT_CODE_POINT_RANGES = [
  [0x0020, 0x00ff],
  [0x0600, 0x06ff],
  [0x2000, 0x206f],
  [0x2190, 0x2193],
  [0x2200, 0x2265],
] as const;

const TEXT_CODE_POINTS = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);

/** The OpenType features of these fonts that a browser applies by default. The app enables no other. */
const LAYOUT_FEATURES = [
  'calt',
  'ccmp',
  'fina',
  'init',
  'kern',
  'liga',
  'locl',
  'mark',
  'medi',
  'mkmk',
  'rlig',
];

/** Replaces a TrueType file with a WOFF2 subset, named by its own hash because assets are cached as immutable. */
async function writeSubset(fontPath: string): Promise<{ oldName: string; newName: string }> {
  const oldName = path.basename(fontPath);
  const codePoints = oldName.startsWith(ICON_FONT_PREFIX) ? Object.values(ICON_GLYPHS) : TEXT_CODE_POINTS;
  const subset = await subsetFont(await readFile(fontPath), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    keepFeatures: LAYOUT_FEATURES,
    // Hinting is a quarter of each file, and high-density screens do not need it.
    noHinting: true,
  });
  const newName = `${oldName.split('.')[0]}.${createHash('md5').update(subset).digest('hex')}.woff2`;
  await writeFile(path.join(path.dirname(fontPath), newName), subset);
  await rm(fontPath);
  return { oldName, newName };
}

/** Shrinks the fonts of a web export to the glyphs in use and updates the references to them. */
export async function subsetFonts(distDirectory: string): Promise<void> {
  const relativePaths = await readdir(distDirectory, { recursive: true });
  const filePaths = relativePaths.map((relativePath) => path.join(distDirectory, relativePath));
  const renames = await Promise.all(
    filePaths.filter((filePath) => filePath.endsWith('.ttf')).map(writeSubset),
  );

  for (const filePath of filePaths.filter((candidate) => /\.(?:js|html)$/.test(candidate))) {
    const source = await readFile(filePath, 'utf8');
    const updated = renames.reduce((text, { oldName, newName }) => text.replaceAll(oldName, newName), source);
    if (updated !== source) await writeFile(filePath, updated);
  }
}
