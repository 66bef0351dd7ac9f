import type { ServerContext } from '../platform/context';

/** Runs several queries on one snapshot, so that an order delivered in between is in all of them or none. */
export function readSnapshot<Result>(
  context: ServerContext,
  read: (snapshot: ServerContext) => Promise<Result>,
): Promise<Result> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((database) => read({ ...context, database }));
}
