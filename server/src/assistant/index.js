import { LONGEST_ANSWER_SECONDS } from "@morselway/rules/assistant";
import * as z from "zod";
import { SetupError } from "../errors.js";
import { httpAddress } from "../http/httpAddress.js";
import { createChatCompletionsModel } from "./chatCompletions.js";
import { assistantEndpoints } from "./endpoints.js";

// Model servers print their address bare, with /v1, or with the whole path.
const toApiBase = (address) => {
  const { origin, pathname } = new URL(address);
  return origin + (pathname.replace(/(\/chat\/completions)?\/*$/, "") || "/v1");
};

export default {
  settings: {
    MODEL_URL: httpAddress.transform(toApiBase).optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_TIMEOUT_SECONDS: z.coerce
      .number(`must be a number up to ${LONGEST_ANSWER_SECONDS}`)
      .positive()
      .max(LONGEST_ANSWER_SECONDS)
      .default(20),
  },
  services: (settings) => {
    if (!settings.MODEL_URL) return { model: null };
    if (!settings.MODEL_NAME)
      throw new SetupError(
        "MODEL_URL is set, so MODEL_NAME must name the model to use.",
      );
    return { model: createChatCompletionsModel(settings) };
  },
  appConfig: ({ model }) => ({ assistant: Boolean(model) }),
  endpoints: assistantEndpoints,
};
