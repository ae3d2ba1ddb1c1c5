import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/** A chat-completions answer. `content` that isn't text is sent as JSON. */
export const completion = (content, finishReason = "stop") => ({
  body: JSON.stringify({
    choices: [
      {
        finish_reason: finishReason,
        message: {
          role: "assistant",
          content:
            typeof content === "string" ? content : JSON.stringify(content),
        },
      },
    ],
  }),
});

/** A local model service. `answerWith(brief => ({status, body}))` scripts it; `hang` never ends the answer. */
export const startModelServer = async () => {
  const requests = [];
  let script;
  const http = createServer(async (request, response) => {
    const sent = await json(request);
    requests.push({
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: sent,
    });
    const {
      status = 200,
      body = "",
      hang,
    } = await script(JSON.parse(sent.messages.at(-1).content));
    response
      .writeHead(status, { "content-type": "application/json" })
      .write(body);
    if (!hang) response.end();
  });
  await once(http.listen(0, "127.0.0.1"), "listening");

  return {
    settings: {
      MODEL_URL: `http://127.0.0.1:${http.address().port}`,
      MODEL_NAME: "small-model",
    },
    requests,
    answerWith: (next) => (script = next),
    close: () => http.close().closeAllConnections(),
  };
};
