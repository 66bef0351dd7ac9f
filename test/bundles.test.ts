import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const EXPORT_TIMEOUT_MS = 600_000;
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'nahar-export-'));

/** Returns the repository path of every module in the platform's bundles, read from their source maps. */
async function listBundledModules(platform) {
  const directory = path.join(getExportDirectory(platform), '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(directory, name), 'utf8')));
  return maps.flatMap((map) => JSON.parse(map).sources);
}

function getExportDirectory(platform) {
  return path.join(outputDirectory, platform === 'web' ? 'web' : 'phones');
}

async function exportBundles(directory, platformOptions) {
  const options = [...platformOptions, '--no-bytecode', '--source-maps', '--output-dir', directory];
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: new URL('../mobile', import.meta.url),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://nahar.example',
    },
  });
}

beforeAll(async () => {
  await exportBundles(getExportDirectory('web'), ['--platform', 'web']);
  // Minifying is slow and changes no import. The web export reuses the build's cache.
  await exportBundles(getExportDirectory('ios'), [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-minify',
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each([
  { platform: 'android', tokenService: 'token.service.ts' },
  { platform: 'ios', tokenService: 'token.service.ts' },
  { platform: 'web', tokenService: 'token.service.web.ts' },
])('the $platform bundle', ({ platform, tokenService }) => {
  test("holds the app with the platform's own services", async () => {
    expect(await listBundledModules(platform)).toEqual(
      expect.arrayContaining(['/mobile/src/App.tsx', `/mobile/src/services/${tokenService}`]),
    );
  });

  test('holds nothing from dev/, the tests or the server', async () => {
    const ownModules = (await listBundledModules(platform)).filter(
      (name) => !name.includes('/node_modules/'),
    );
    expect(ownModules.filter((name) => /\/(dev|test|server)\//.test(name))).toEqual([]);
  });
});
