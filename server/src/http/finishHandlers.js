/** Closing waits only for open connections. This also waits for handlers whose caller hung up. */
export const finishHandlersOnClose = (http) => {
  const running = new Set();
  http.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = async (request, reply) => {
      const answer = handler(request, reply);
      running.add(answer);
      try {
        return await answer;
      } finally {
        running.delete(answer);
      }
    };
  });
  http.addHook("onClose", () => Promise.allSettled(running));
};
