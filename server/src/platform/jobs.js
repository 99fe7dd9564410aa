/** Calls `processNextItem` until it returns null or `signal` aborts. */
export async function drainQueue(signal, processNextItem) {
  let item;
  do {
    item = await processNextItem();
  } while (item && !signal.aborted);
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
