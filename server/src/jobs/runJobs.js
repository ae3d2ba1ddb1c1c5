import { parseCronItems, run, runOnce } from "graphile-worker";
import { jobLogger } from "./jobLogger.js";

const SHARED_WORKERS = 3;

const optionsFor = (context, jobs) => ({
  pgPool: context.db.pool,
  logger: jobLogger(context.log),
  noHandleSignals: true,
  taskList: Object.fromEntries(
    jobs.map(([name, job]) => [
      name,
      (payload, helpers) => job.run(context, payload, helpers),
    ]),
  ),
});

const startWorkers = (context, jobs, concurrency) =>
  run({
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
  });

/** Runs jobs as they fall due. A `slow` job gets a worker of its own, so it holds up no other. */
export const startJobs = async (context, jobsByName) => {
  const jobs = Object.entries(jobsByName);
  const runners = await Promise.all([
    startWorkers(
      context,
      jobs.filter(([, job]) => !job.slow),
      SHARED_WORKERS,
    ),
    ...jobs
      .filter(([, job]) => job.slow)
      .map((job) => startWorkers(context, [job], 1)),
  ]);
  return () => Promise.all(runners.map((runner) => runner.stop()));
};

/** Runs the jobs that are due, then returns. */
export const drainJobs = (context, jobsByName) =>
  runOnce(optionsFor(context, Object.entries(jobsByName)));
