import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@nahar/shared'),
});
