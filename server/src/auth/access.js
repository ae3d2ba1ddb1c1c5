import { MAY_ENTER } from "@morselway/rules/accounts/access";
import { Refusal } from "../errors.js";
import { readSession } from "./sessions.js";

/** Every endpoint names who may call it, in `config.access`, and finds the caller in `request.user`. */
export const guardEndpoints = (api, context) => {
  api.decorateRequest("user", null);
  api.decorateRequest("sessionId", null);

  api.addHook("onRoute", ({ method, url, config }) => {
    if (!MAY_ENTER[config?.access])
      throw new Error(`${method} ${url} doesn't say who may call it`);
  });

  api.addHook("onRequest", async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, "");
    if (token) Object.assign(request, await readSession(context, token));

    if (MAY_ENTER[request.routeOptions.config.access](request.user)) return;
    if (!request.user)
      throw new Refusal(401, "sign_in_needed", "Sign in to do that.");
    throw new Refusal(
      403,
      "not_allowed",
      "Your account isn't allowed to do that.",
    );
  });
};
