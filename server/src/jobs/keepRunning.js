import { setTimeout } from "node:timers/promises";

const RESTART_AFTER_MS = 1000;

/** A runner gives up for good when the database drops out at a bad moment, so start another. */
export const keepRunning = async (startRunner, log) => {
  let isWanted = true;
  let runner = await startRunner();

  const supervise = async () => {
    while (isWanted) {
      await runner?.promise;
      runner = null;
      if (isWanted) await setTimeout(RESTART_AFTER_MS);
      if (isWanted)
        runner = await startRunner().catch((err) =>
          log.warn({ err }, "Jobs can't start yet"),
        );
    }
    await runner?.stop();
  };
  const supervising = supervise();

  return async () => {
    isWanted = false;
    // This rejects only if the runner is stopping already.
    await runner?.stop().catch(() => {});
    await supervising;
  };
};
