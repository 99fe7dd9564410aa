import { runInTransaction } from './database.js';

/** Calls `processNextItem` until it returns null or `signal` aborts. */
export async function drainQueue(signal, processNextItem) {
  let item;
  do {
    item = await processNextItem();
  } while (item && !signal.aborted);
}

/**
 * Returns a job that drains a queue, with a transaction per item. `claimItem(client, now)` locks and
 * returns the next item, or null. `processItem(client, item, {...context, now})` then handles it.
 */
export function createQueueJob({ name, intervalMs, claimItem, processItem }) {
  function processNextItem(context) {
    return runInTransaction(context.pool, async client => {
      const now = context.clock.getNow();
      const item = await claimItem(client, now);
      if (item) {
        await processItem(client, item, { ...context, now });
      }
      return item;
    });
  }

  return {
    name,
    intervalMs,
    run: (context, signal) =>
      drainQueue(signal, () => processNextItem(context)),
  };
}

/**
 * Runs each `{name, intervalMs, run(context, signal)}` job now, and again `intervalMs` after it ends.
 * Every process runs every job, so a job claims its rows with FOR UPDATE SKIP LOCKED.
 * Returns a function that stops the jobs and waits for those in progress.
 */
export function startJobs(jobs, context) {
  const controller = new AbortController();
  const timers = new Map();
  const runs = new Map();

  async function runJob(job) {
    try {
      await job.run(context, controller.signal);
    } catch (error) {
      context.logger.error({ job: job.name, error }, 'job failed');
    }

    if (!controller.signal.aborted) {
      timers.set(job, setTimeout(startJob, job.intervalMs, job));
    }
  }

  function startJob(job) {
    runs.set(job, runJob(job));
  }

  jobs.forEach(startJob);

  return async function stopJobs() {
    controller.abort();
    timers.forEach(clearTimeout);
    await Promise.all(runs.values());
  };
}
