/**
 * Queues a job. Inside a transaction it is queued only if that commits.
 * Waiting jobs with the same `key` become one.
 */
export const addJob = (
  db,
  name,
  payload,
  { key, runAt, maxAttempts = 5 } = {},
) =>
  db.run(
    `select graphile_worker.add_job($1, $2::json, job_key => $3, run_at => $4,
       max_attempts => $5, job_key_mode => 'preserve_run_at')`,
    [name, JSON.stringify(payload), key, runAt, maxAttempts],
  );
