import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import type { Language } from '@nahar/shared/language';
import { COLORS } from '@nahar/shared/tokens/colors';
import { resolveServerPath } from '../../platform/server-path';

const FONT_WEIGHTS = ['400Regular', '700Bold'];

function readFont(weight: string): Buffer {
  const moduleId = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(moduleId));
}

const compiler = NodeCompiler.create({
  workspace: resolveServerPath('templates'),
  fontArgs: [{ fontBlobs: FONT_WEIGHTS.map(readFont) }],
});

/** Compiles a template of `server/templates`. `data` reaches it as JSON, so user text is never markup. */
export function compilePdf<Data extends { language: Language }>(templateName: string, data: Data): Buffer {
  const inputs = { data: JSON.stringify({ ...data, colors: COLORS.light }) };
  const content = compiler.pdf(
    { mainFilePath: resolveServerPath('templates', templateName), inputs },
    { pdfTags: false },
  );
  // Typst memoises every layout until it is evicted.
  compiler.evictCache(0);
  return content;
}
