import { execSync } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { compressFiles } from './compress-files';
import { generateServiceWorker } from './generate-service-worker';
import { subsetFonts } from './subset-fonts';

const OUTPUT_DIRECTORY = 'dist';
/** Referenced by public/index.html and public/manifest.json. */
const PAGE_IMAGES = ['assets/icon-192.png', 'assets/icon-512.png', 'src/assets/art/logo.svg'];

async function buildWeb() {
  execSync(`expo export --platform web --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await Promise.all(
    PAGE_IMAGES.map((image) => copyFile(image, path.join(OUTPUT_DIRECTORY, path.basename(image)))),
  );
  await subsetFonts(OUTPUT_DIRECTORY);
  await generateServiceWorker(OUTPUT_DIRECTORY);
  await compressFiles(OUTPUT_DIRECTORY);
}

void buildWeb();
