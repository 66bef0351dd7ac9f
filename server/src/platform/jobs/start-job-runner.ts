import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type ParsedCronItem,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { createPool } from '../database/pool';
import type { Job } from './job';
import { startWorkerHeartbeat } from './worker-heartbeat';

const JOB_CONCURRENCY = 8;
/** One connection listens for new jobs; the others only claim and complete them. */
const QUEUE_POOL_SIZE = 3;
const RESTART_DELAY_MS = 5000;

function createTaskList(context: ServerContext, jobs: Job<never>[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      job.run(context, payload as never, { isLast: helpers.job.attempts >= helpers.job.max_attempts });
  }
  return taskList;
}

function createSchedules(jobs: Job<never>[]): ParsedCronItem[] {
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) =>
      schedule
        ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name } }]
        : [],
    ),
  );
}

async function startRunner(context: ServerContext, pgPool: pg.Pool, jobs: Job<never>[]): Promise<Runner> {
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
    parsedCronItems: createSchedules(jobs),
    // Only the batched mode retries these writes; unbatched, a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error({ err: new Error(message) }, 'job queue error');
    }),
  });
  void runner.promise.then(stopHeartbeat, stopHeartbeat);
  return runner;
}

/** Starts working the queue and the schedules. Returns a function that waits for running jobs and stops. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const logError = (error: unknown) => context.log.error({ err: error }, 'job queue connection error');
  const pool = createPool({ connectionString: context.settings.databaseUrl, max: QUEUE_POOL_SIZE }, logError);
  let runner = await startRunner(context, pool, jobs);
  let isStopping = false;

  /** graphile-worker shuts itself down after a database outage of several minutes. */
  async function restartAfterFailure(): Promise<void> {
    for (;;) {
      await runner.promise.catch(logError);
      await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      if (isStopping) return;
      try {
        runner = await startRunner(context, pool, jobs);
      } catch (error) {
        logError(error);
      }
    }
  }
  void restartAfterFailure();

  return async () => {
    isStopping = true;
    await runner.stop().catch(logError);
    await pool.end();
  };
}
