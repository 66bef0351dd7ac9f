import { expect, test } from 'vitest';
import { readSettings } from '../../src/platform/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/nahar',
  TOKEN_SECRET: 's'.repeat(32),
  FILES_DIR: 'files',
};

test('optional settings have their documented defaults', () => {
  expect(readSettings(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    metricsPort: undefined,
    trustedProxies: ['loopback'],
    maxRequestsPerMinute: 1200,
    maxCodesPerHour: 120,
    maxPendingOrders: 20,
  });
});

test('TRUST_PROXY takes addresses and ranges', () => {
  expect(
    readSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY: 'loopback, 192.0.2.0/24,2001:db8::1' }).trustedProxies,
  ).toEqual(['loopback', '192.0.2.0/24', '2001:db8::1']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/nahar'],
  ['TOKEN_SECRET', 's'.repeat(31)],
  ['FILES_DIR', ' '],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '192.0.2.0/33'],
  ['LIMIT_PENDING_ORDERS', '0'],
  ['LIMIT_CODES_PER_HOUR', 'many'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(new RegExp(`^${name} `));
});
