import { parsePhone } from '@nahar/shared/phone/parse-phone';
import { grantAdmin, revokeAdmin } from './accounts/admin-role';
import { createDatabase } from './platform/database/create-database';
import { migrateDatabase } from './platform/database/migrate';
import { runCommand } from './platform/run-command';
import { readDatabaseUrl } from './platform/settings';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

await runCommand(async () => {
  const [action, ...phoneParts] = process.argv.slice(2);
  if (action !== 'grant' && action !== 'revoke')
    exitWithError('Usage: npm run admin -- grant|revoke <phone>');
  const { phone } = parsePhone(phoneParts.join(''));
  if (!phone) exitWithError(`"${phoneParts.join(' ')}" is not an Iraqi mobile number`);

  const connectionString = readDatabaseUrl(process.env);
  await migrateDatabase(connectionString, console.error);
  const database = createDatabase({ connectionString, max: 1 }, console.error);
  await (action === 'grant' ? grantAdmin : revokeAdmin)(database, phone);
  await database.destroy();
  console.log(`${phone} is ${action === 'grant' ? 'now' : 'not'} an admin`);
});
