import { afterAll } from 'vitest';
import { startTestServer } from './test-server';

/** Starts a server for one test file: `const server = await useTestServer()` at its top level. */
export async function useTestServer(options = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
