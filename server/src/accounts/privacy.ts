import type { User } from '@nahar/shared/accounts/types';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { setDownloadHeaders } from '../platform/http/download';
import { defineRoute } from '../platform/http/route';
import type { ServerModule } from '../platform/server-module';
import { requireUser } from './access';
import { lockUser } from './users';

async function exportAccount(context: ServerContext, user: User, modules: ServerModule[]): Promise<object> {
  const document = { exportedAt: new Date().toISOString(), profile: user };
  for (const module of modules) Object.assign(document, await module.exportUserData?.(context, user));
  return document;
}

function deleteAccount(context: ServerContext, user: User, modules: ServerModule[]): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, user.id);
    for (const module of modules) await module.eraseUserData?.(transaction, user);
  });
}

/** Data export and account deletion, assembled from what each domain holds about a user. */
export function createPrivacyModule(modules: ServerModule[]): ServerModule {
  return {
    name: 'accounts',
    routes: [
      defineRoute({
        method: 'GET',
        path: '/me/export',
        summary: 'Download everything stored about the user',
        access: requireUser,
        handle(context, { actor, reply }) {
          setDownloadHeaders(reply, 'nahar-my-data', 'json');
          return exportAccount(context, actor, modules);
        },
      }),
      defineRoute({
        method: 'DELETE',
        path: '/me',
        summary: 'Delete the account',
        access: requireUser,
        handle: (context, { actor }) => deleteAccount(context, actor, modules),
      }),
    ],
  };
}
