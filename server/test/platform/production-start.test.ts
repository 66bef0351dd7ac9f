import { expect, test } from 'vitest';
import {
  createProductionEnvironment,
  readSentMessages,
  spawnEntryPoint,
  startServerProcess,
} from '../support/server-process';

test('two servers start and migrate one empty database at once', async () => {
  const environment = await createProductionEnvironment();
  const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  for (const { guest } of servers) {
    expect((await guest.get('/courses')).items).toHaveLength(4);
    expect((await guest.get('/products')).items).toEqual([]);
  }
});

test('the admin command grants the role to a number that has not signed in', async () => {
  const environment = await createProductionEnvironment();
  expect(await spawnEntryPoint('admin', environment, ['grant', '0770', '123', '4567']).exit).toEqual({
    exitCode: 0,
    stderr: '',
  });

  const { guest } = await startServerProcess(environment);
  await guest.post('/auth/otp', { phone: '+9647701234567' });
  const [code] = readSentMessages(environment)[0].text.match(/\d{6}/);
  expect(await guest.post('/auth/verify', { phone: '+9647701234567', code })).toMatchObject({
    profileMissing: true,
    user: { role: 'admin' },
  });
});

test('SIGTERM finishes a running request before the process exits', async () => {
  const environment = { ...(await createProductionEnvironment()), SMS_DELAY_MS: '1000' };
  const { guest, child, exit } = await startServerProcess(environment);
  const response = guest.request('POST', '/auth/otp', { phone: '07701234567' });
  await expect.poll(() => readSentMessages(environment)).toHaveLength(1);
  child.kill('SIGTERM');
  expect((await response).status).toBe(200);
  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
});

test.each([
  ['GATEWAYS_MODULE', () => 'missing-gateways.mjs'],
  ['DATABASE_URL', ({ DATABASE_URL }) => DATABASE_URL.replace('nahar_test_', 'nahar_missing_')],
  ['FILES_DIR', ({ SMS_FILE }) => `${SMS_FILE}/files`],
])('a wrong %s stops the start with one line that names it', async (name, getWrongValue) => {
  const environment = await createProductionEnvironment();
  const { exit } = spawnEntryPoint('main', { ...environment, [name]: getWrongValue(environment) });
  expect(await exit).toEqual({ exitCode: 1, stderr: expect.stringMatching(new RegExp(`^${name} .+\\n$`)) });
});
