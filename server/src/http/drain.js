// Closing would wait for a kept-alive connection to time out.
const hangUpAfterAnswering = (http) => {
  let isClosing = false;
  http.addHook("preClose", async () => {
    isClosing = true;
  });
  http.addHook("onResponse", async (request) => {
    if (isClosing) request.socket.end?.();
  });
};

// Closing would not wait for a handler whose caller hung up.
const finishHandlers = (http) => {
  const running = new Set();
  http.addHook("onRoute", (route) => {
    const { handler } = route;
    // Not async: Fastify would end the answer of a handler that streams, such as a file's.
    route.handler = (request, reply) => {
      const answer = handler(request, reply);
      running.add(answer);
      Promise.allSettled([answer]).then(() => running.delete(answer));
      return answer;
    };
  });
  http.addHook("onClose", () => Promise.allSettled(running));
};

/** Makes closing last as long as the work in progress, and no longer. */
export const drainOnClose = (http) => {
  hangUpAfterAnswering(http);
  finishHandlers(http);
};
