import { chat, chatMessage, questionInput } from "@morselway/rules/assistant";
import { answerQuestion } from "./answer.js";
import { clearChat, readChat } from "./messages.js";

const config = { access: "diner" };

export const assistantEndpoints = (api, context) => {
  api.post(
    "/assistant/questions",
    {
      config,
      schema: {
        summary: "Ask where or what to eat",
        body: questionInput,
        response: { 200: chatMessage },
      },
    },
    ({ user, body }) => answerQuestion(context, user.id, body),
  );

  api.get(
    "/assistant/messages",
    {
      config,
      schema: {
        summary: "The last 20 chat messages, oldest first",
        response: { 200: chat },
      },
    },
    async ({ user }) => ({ messages: await readChat(context, user.id) }),
  );

  api.delete(
    "/assistant/messages",
    { config, schema: { summary: "Clear the chat" } },
    async ({ user }, reply) => {
      await clearChat(context.db, user.id);
      return reply.code(204).send();
    },
  );
};
