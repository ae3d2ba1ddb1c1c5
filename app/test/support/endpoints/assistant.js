import { chat, chatMessage, questionInput } from "@morselway/rules/assistant";

export default ({ data, on }) => {
  data.config = { ...data.config, assistant: true };
  data.messages = [];

  const say = (role, text, venues = []) => {
    const message = {
      id: String(data.messages.length),
      role,
      text,
      venues,
      venueIds: venues.map(({ id }) => id),
      at: new Date().toISOString(),
    };
    data.messages.push(message);
    return message;
  };

  on("GET /assistant/messages", { response: chat }, () => ({
    messages: data.messages,
  }));
  on("DELETE /assistant/messages", {}, () => void (data.messages = []));
  on(
    "POST /assistant/questions",
    { body: questionInput, response: chatMessage },
    async ({ body }) => {
      await data.thinking;
      say("user", body.text);
      return say(
        "assistant",
        "Try these.",
        data.venues
          .slice(0, 3)
          .map((venue) => ({ ...venue, reason: `${venue.name} is close.` })),
      );
    },
  );
};
