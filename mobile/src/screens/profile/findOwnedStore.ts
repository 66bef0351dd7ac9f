import type { StoreMembership } from '@nahar/shared/stores/types';

/** A user owns at most one store that is not closed. */
export function findOwnedStore(memberships: StoreMembership[]): StoreMembership['store'] | undefined {
  return memberships.find(({ role, store }) => role === 'owner' && store.status !== 'closed')?.store;
}
