import type { ServerModule } from '../platform/server-module';
import { listAddresses } from './addresses';
import { authRoutes } from './auth-routes';
import { retainOrderingBlock } from './blocked-phones';
import { deleteExpiredCredentialsJob } from './delete-expired-credentials';
import { profileRoutes } from './profile-routes';
import { endSessions } from './sessions';

export const accountsModule: ServerModule = {
  name: 'accounts',
  routes: [...authRoutes, ...profileRoutes],
  jobs: [deleteExpiredCredentialsJob],
  exportUserData: async (context, user) => ({ addresses: await listAddresses(context, user.id) }),
  async eraseUserData(context, user) {
    await retainOrderingBlock(context, user);
    await endSessions(context, { userId: user.id });
    await context.database.deleteFrom('addresses').where('userId', '=', user.id).execute();
    await context.database
      .updateTable('users')
      .set({ deleted: true, phone: null, name: null, governorate: null, role: 'buyer' })
      .where('id', '=', user.id)
      .execute();
  },
};
