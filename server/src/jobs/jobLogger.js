import { Logger } from "graphile-worker";

const LEVELS = {
  error: "error",
  warning: "warn",
  info: "debug",
  debug: "trace",
};

export const jobLogger = (log) =>
  new Logger(() => (level, message) => log[LEVELS[level]](message));
