import type { StoreMembership } from '@nahar/shared/stores/types';
import { createContext, useContext } from 'react';

export const MembershipContext = createContext<StoreMembership | null>(null);

/** Returns the store whose dashboard is open, and what the user may do there. Both update live. */
export function useDashboardStore() {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useDashboardStore must be called inside DashboardScreen');
  const { store, role, perms } = membership;
  return { storeId: store.id, store, isOwner: role === 'owner', perms };
}
