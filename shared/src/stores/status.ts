import type { Store, StoreStatus } from './types';

/** Every status change that an admin may make. `event` names both the notification and the log entry. */
const STORE_TRANSITIONS = [
  { from: 'pending', to: 'approved', event: 'store_approved' },
  { from: 'pending', to: 'rejected', event: 'store_rejected' },
  { from: 'rejected', to: 'approved', event: 'store_approved' },
  { from: 'approved', to: 'suspended', event: 'store_suspended' },
  { from: 'suspended', to: 'approved', event: 'store_reinstated' },
] as const;

export type StoreTransition = (typeof STORE_TRANSITIONS)[number];

export function listStoreTransitions(from: StoreStatus): StoreTransition[] {
  return STORE_TRANSITIONS.filter((transition) => transition.from === from);
}

/** The name is fixed while an admin checks it against the licence, and while the badge certifies it. */
export function canRenameStore({ status, verified }: Pick<Store, 'status' | 'verified'>): boolean {
  return status !== 'pending' && !verified;
}
