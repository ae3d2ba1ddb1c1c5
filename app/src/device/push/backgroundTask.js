import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** Call it as the bundle loads: the system may wake the app for the task alone, with no screen. */
export const defineBackgroundTask = (name, everyMinutes, run) => {
  defineTask(name, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    start: () => registerTaskAsync(name, { minimumInterval: everyMinutes }),
    stop: () => unregisterTaskAsync(name),
  };
};
