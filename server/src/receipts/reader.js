import { fork } from "node:child_process";

const WORKER = new URL("ocr/worker.js", import.meta.url);
const PATIENCE_MS = 120_000;
const IDLE_MS = 5 * 60_000;

const startWorker = () =>
  fork(WORKER, {
    execArgv: [],
    serialization: "advanced",
    // It decodes strangers' photos, so it gets none of our secrets. Fewer arenas hold less memory.
    env: { MALLOC_ARENA_MAX: "2" },
  });

const ask = (worker, question) =>
  new Promise((resolve, reject) => {
    worker
      .on("message", ({ reading, failure }) =>
        reading ? resolve(reading) : reject(new Error(failure)),
      )
      .on("error", reject)
      .on("exit", (code, signal) =>
        reject(new Error(`The receipt reader stopped (${signal ?? code}).`)),
      )
      .send(question);
  }).finally(() => {
    for (const event of ["message", "error", "exit"])
      worker.removeAllListeners(event);
  });

/**
 * Reads receipts, one at a time, in a process of its own. If that dies or hangs, the read
 * fails and the next one starts afresh. An idle process is ended, to give its memory back.
 */
export const createReceiptReader = ({
  patienceMs = PATIENCE_MS,
  ...options
} = {}) => {
  let worker = null;
  let timer;
  let closed = false;
  let queue = Promise.resolve();

  const stop = () => {
    clearTimeout(timer);
    worker?.kill("SIGKILL");
    worker = null;
  };

  const stopAfter = (milliseconds) => {
    clearTimeout(timer);
    timer = setTimeout(stop, milliseconds);
  };

  const readNow = async (jpeg) => {
    if (closed) throw new Error("The receipt reader is closed.");
    if (!worker?.connected) worker = startWorker();
    stopAfter(patienceMs);
    try {
      const reading = await ask(worker, { jpeg, options });
      stopAfter(IDLE_MS);
      return reading;
    } catch (error) {
      stop();
      throw error;
    }
  };

  return {
    read: (jpeg) => {
      const reading = queue.then(() => readNow(jpeg));
      queue = Promise.allSettled([reading]);
      return reading;
    },
    processId: () => worker?.pid,
    close: () => {
      closed = true;
      stop();
    },
  };
};
