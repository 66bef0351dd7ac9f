import type { ServerContext } from '../platform/context';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';

/** Runs admin edits one at a time, which keeps counts within their limits and positions distinct. */
export function runCourseEdit<Result>(
  context: ServerContext,
  edit: (transaction: ServerContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, 'edit-courses');
    return edit(transaction);
  });
}
