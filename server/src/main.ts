import { buildServer } from './app';
import { runCommand } from './platform/run-command';
import { loadGateways } from './platform/gateways';
import { listenUntilSignal } from './platform/http/listen-until-signal';
import { resolveServerPath } from './platform/server-path';
import { readRequiredSetting, readSettings } from './platform/settings';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const gateways = await loadGateways(readRequiredSetting(process.env, 'GATEWAYS_MODULE'));
  const { app } = await buildServer({
    settings,
    gateways,
    webDirectory: resolveServerPath('../mobile/dist'),
  });
  await listenUntilSignal(app, settings);
});
