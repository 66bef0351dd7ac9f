import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool } from '../database/pool';
import type { Job } from './job';
import { startWorkerHeartbeat } from './worker-heartbeat';

const JOB_CONCURRENCY = 8;
/** One connection listens for new jobs; the others only claim and complete them. */
const QUEUE_POOL_SIZE = 3;

function createTaskList(context: ServerContext, jobs: Job<never>[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      job.run(context, payload as never, { isLast: helpers.job.attempts >= helpers.job.max_attempts });
  }
  return taskList;
}

/** Starts working the queue and the schedules. Returns a function that waits for running jobs and stops. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const logError = (error: Error) => context.log.error({ err: error }, 'job queue error');
  const pgPool = createPool(
    { connectionString: context.settings.databaseUrl, max: QUEUE_POOL_SIZE },
    logError,
  );
  const events = new EventEmitter() as WorkerEvents;
  let stopHeartbeat: (() => void) | undefined;
  events.on('pool:create', ({ workerPool }) => {
    stopHeartbeat = startWorkerHeartbeat(context, workerPool.id);
  });

  const runner = await run({
    pgPool,
    events,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name } }]
          : [],
      ),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') logError(new Error(message));
    }),
  });

  return async () => {
    await runner.stop();
    stopHeartbeat?.();
    await pgPool.end();
  };
}
