import cors from '@fastify/cors';
import { buildServer } from '@nahar/server/app';
import { listenUntilSignal } from '@nahar/server/platform/http/listen-until-signal';
import { runCommand } from '@nahar/server/platform/run-command';
import { formatPhoneForInput } from '@nahar/shared/phone/format-phone';
import { consoleSms } from './console-sms';
import { seedDemoMarket } from './market/seed-demo-market';
import { TEST_ACCOUNTS } from './market/test-accounts';
import { APP_PORT, readDevSettings } from './settings';

function printInstructions(): void {
  console.log(`\nNahar is ready at http://localhost:${APP_PORT}\n`);
  console.log('Sign in with any Iraqi mobile number, or a test number. The code is printed here.');
  for (const { label, phone } of Object.values(TEST_ACCOUNTS))
    console.log(`  ${formatPhoneForInput(phone)}  ${label}`);
  console.log();
}

await runCommand(async () => {
  const settings = readDevSettings();
  const { app, context } = await buildServer({ settings, gateways: { sms: consoleSms } });
  // Expo serves the page from its own port, under any host name of this machine.
  await app.register(cors, {
    origin: new RegExp(`^http://[^/]+:${APP_PORT}$`),
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  await seedDemoMarket(context);
  await listenUntilSignal(app, settings);
  printInstructions();
});
