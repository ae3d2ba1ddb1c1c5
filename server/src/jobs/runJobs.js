import { parseCronItems, run, runOnce } from "graphile-worker";
import { jobLogger } from "./jobLogger.js";
import { keepRunning } from "./keepRunning.js";

const SHARED_WORKERS = 3;

const optionsFor = (context, jobs) => ({
  pgPool: context.db.pool,
  logger: jobLogger(context.log),
  noHandleSignals: true,
  // Unbatched, a failure to record a result is an unhandled rejection.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  taskList: Object.fromEntries(
    jobs.map(([name, job]) => [
      name,
      (payload, helpers) => job.run(context, payload, helpers),
    ]),
  ),
});

const startWorkers = (context, jobs, concurrency) => {
  const options = {
    ...optionsFor(context, jobs),
    concurrency,
    parsedCronItems: parseCronItems(
      jobs
        .filter(([, job]) => job.schedule)
        .map(([task, job]) => ({
          task,
          match: job.schedule,
          options: { maxAttempts: 1, jobKey: task },
        })),
    ),
  };
  return keepRunning(() => run({ ...options }), context.log);
};

/** Runs jobs as they fall due. A `slow` job gets a worker of its own, so it holds up no other. */
export const startJobs = async (context, jobsByName) => {
  const jobs = Object.entries(jobsByName);
  const stops = await Promise.all([
    startWorkers(
      context,
      jobs.filter(([, job]) => !job.slow),
      SHARED_WORKERS,
    ),
    ...jobs
      .filter(([, job]) => job.slow)
      .map((job) => startWorkers(context, [job], 1)),
  ]);
  return () => Promise.all(stops.map((stop) => stop()));
};

/** Runs the jobs that are due, then returns. */
export const drainJobs = (context, jobsByName) =>
  runOnce(optionsFor(context, Object.entries(jobsByName)));
