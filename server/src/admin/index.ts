import type { ServerModule } from '../platform/server-module';
import { adminRoutes } from './routes';

export const adminModule: ServerModule = {
  name: 'admin',
  routes: adminRoutes,
  async exportUserData({ database }, user) {
    const auditEntries = await database
      .selectFrom('auditEntries')
      .select(['action', 'storeId', 'label', 'perms', 'reason', 'createdAt'])
      .where('subjectUserId', '=', user.id)
      .orderBy('id')
      .execute();
    return { auditEntries };
  },
  /** A reason is free text that may name its subject. Every other column refers to people by id. */
  async eraseUserData({ database }, user) {
    await database
      .updateTable('auditEntries')
      .set({ reason: null })
      .where('subjectUserId', '=', user.id)
      .execute();
  },
};
