import { runCommand } from '@nahar/server/platform/run-command';
import concurrently from 'concurrently';
import { createDatabaseIfMissing } from './database/manage-database';
import { APP_PORT, readDevSettings } from './settings';

await runCommand(async () => {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.databaseUrl);

  const { result } = concurrently(
    [
      // Expo reads the keyboard, so the server's watcher is given no input.
      { command: 'tsx watch --clear-screen=false dev/server.ts < /dev/null' },
      {
        command: `expo start --port ${APP_PORT}`,
        cwd: import.meta.dirname,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: settings.port },
      },
    ],
    { raw: true, killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
});
