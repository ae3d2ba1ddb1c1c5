import { typedText } from "@morselway/rules/input";
import * as z from "zod";
import { writePrompt } from "./prompt.js";

const MAX_REPLY_TOKENS = 1024;

const completion = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish() }),
      }),
    )
    .min(1),
});

const reply = z.object({
  text: typedText("The reply", { min: 1, max: 2000, multiline: true }),
  suggestions: z.array(
    z.object({ id: z.string(), reason: typedText("A reason", { max: 500 }) }),
  ),
});

const withoutWrapping = (content) =>
  content
    .split("</think>")
    .at(-1)
    .trim()
    .replace(/^```(json)?|```$/g, "");

// A parser's own error quotes its input, which may repeat the question, and errors are logged.
const parse = (schema, json) => {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new Error("The model service's answer is malformed");
  }
};

/** The operator's own model service. `suggest(brief)` gives `{text, suggestions: [{id, reason}]}`, or throws. */
export const createChatCompletionsModel = ({
  MODEL_URL,
  MODEL_NAME,
  MODEL_KEY,
  MODEL_TIMEOUT_SECONDS,
}) => ({
  suggest: async (brief) => {
    const answer = await fetch(`${MODEL_URL}/chat/completions`, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        ...(MODEL_KEY && { authorization: `Bearer ${MODEL_KEY}` }),
      },
      body: JSON.stringify({
        model: MODEL_NAME,
        max_tokens: MAX_REPLY_TOKENS,
        ...writePrompt(brief),
      }),
      redirect: "error",
      signal: AbortSignal.timeout(Math.ceil(MODEL_TIMEOUT_SECONDS * 1000)),
    });
    const body = await answer.text();
    if (!answer.ok)
      throw new Error(`The model service answered ${answer.status}`);

    const [choice] = parse(completion, body).choices;
    if (choice.finish_reason === "length")
      throw new Error("The model's reply was cut off");
    return parse(reply, withoutWrapping(choice.message.content ?? ""));
  },
});
