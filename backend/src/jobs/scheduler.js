import { JOBS } from './index.js';

const LOOK_EVERY_MS = 20_000;

/** Due times live in the database, so a turn is taken by one server and a restart forgets nothing. */
export function createScheduler({ db, services, log, jobs = JOBS }) {
  const instant = (offsetMs = 0) => new Date(services.now() + offsetMs).toISOString();
  const running = new Map();
  let timer;

  function claimTurn({ name, everyMs }) {
    const dueAt = instant(everyMs);
    return db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict.column('name').doUpdateSet({ dueAt }).where('jobs.dueAt', '<=', instant()),
      )
      .returning('name')
      .executeTakeFirst();
  }

  async function runIfDue(job) {
    try {
      if (await claimTurn(job)) await job.run(services);
    } catch (error) {
      log.error({ err: error, job: job.name }, 'Job failed');
    } finally {
      running.delete(job);
    }
  }

  function runDue() {
    for (const job of jobs) if (!running.has(job)) running.set(job, runIfDue(job));
    return Promise.all(running.values());
  }

  return {
    runDue,
    start() {
      timer = setInterval(runDue, LOOK_EVERY_MS);
      runDue();
    },
    /** Resolves when the jobs under way have ended. */
    stop() {
      clearInterval(timer);
      return Promise.all(running.values());
    },
  };
}
