// Child process of the screen tests: Jest's React Native environment cannot load the server itself.
import { startTestServer } from '../../../server/test/support/test-server';
import { seedEveryScreen } from '../../../test/support/seed-every-screen';

const server = await startTestServer();
try {
  process.send({ url: server.url, groups: await seedEveryScreen(server) });
  await new Promise((resolve) => process.once('disconnect', resolve));
} finally {
  await server.stop();
}
