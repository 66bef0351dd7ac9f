import { execSync } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { addCompileHints } from './add-compile-hints';
import { compressFiles } from './compress-files';
import { generateServiceWorker } from './generate-service-worker';
import { subsetFonts } from './subset-fonts';

const OUTPUT_DIRECTORY = 'dist';
/** Referenced by public/index.html and public/manifest.json. */
const PAGE_IMAGES = ['assets/icon-192.png', 'assets/icon-512.png', 'src/assets/art/logo.svg'];

/** Expo removes unused exports only with both of these set. */
const TREE_SHAKING_VARIABLES = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

async function buildWeb() {
  execSync(`expo export --platform web --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...TREE_SHAKING_VARIABLES },
  });
  await Promise.all(
    PAGE_IMAGES.map((image) => copyFile(image, path.join(OUTPUT_DIRECTORY, path.basename(image)))),
  );
  await subsetFonts(OUTPUT_DIRECTORY);
  await addCompileHints(OUTPUT_DIRECTORY);
  await generateServiceWorker(OUTPUT_DIRECTORY);
  await compressFiles(OUTPUT_DIRECTORY);
}

void buildWeb();
