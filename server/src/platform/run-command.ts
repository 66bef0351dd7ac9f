import { existsSync } from 'node:fs';
import { SettingError } from './settings';

/** Adds the settings of `.env`, where that file exists. The environment takes precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Runs an entry point. A setting error ends the process with its one-line message. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
