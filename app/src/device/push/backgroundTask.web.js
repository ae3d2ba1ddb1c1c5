/** In a browser the task runs for as long as the tab is open. */
export const defineBackgroundTask = (name, everyMinutes, run) => {
  let timer;
  const stop = async () => clearInterval(timer);
  const start = async () => {
    stop();
    timer = setInterval(() => run().catch(() => {}), everyMinutes * 60_000);
  };
  return { start, stop };
};
