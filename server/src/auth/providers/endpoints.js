import formBody from "@fastify/formbody";
import { provider, signInPaths } from "@morselway/rules/accounts/signIn";
import { APP_SCHEME } from "@morselway/rules/links";
import * as z from "zod";
import { Refusal } from "../../errors.js";
import { html } from "../../http/markup.js";
import { sendPage } from "../../sharing/page.js";
import { spend } from "../../system/rateLimit.js";
import { clientOf } from "../clientOf.js";
import { PROVIDER_LIMIT } from "../limits.js";
import { finishVisit, issueNonce, startVisit, takeVisit } from "./signIn.js";

const config = { access: "guest" };
const params = z.object({ provider });
const providerAnswer = z.object({
  state: z.string().max(200),
  code: z.string().max(2000).optional(),
});

const appRequest = ({ PUBLIC_URL }) =>
  z.object({
    redirect_uri: z.enum(
      [PUBLIC_URL, `${APP_SCHEME}:/`].map(
        (root) => root + signInPaths.providerReturn,
      ),
    ),
    state: z.string().regex(/^[\w.~-]{1,200}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal("S256"),
  });

const LAPSED_PAGE = {
  title: "That sign-in has expired",
  body: html`<p class="card">
    Close this window, and sign in again from Morselway.
  </p>`,
};

const outcomeOf = async (context, visit, code) => {
  if (!code) return { error: "access_denied" };
  try {
    return { code: await finishVisit(context, visit, code) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { error: error.code, error_description: error.message };
  }
};

export const providerEndpoints = async (api, context) => {
  // Apple calls back with a form, and Google with a query.
  await api.register(formBody);

  const preHandler = async (request) =>
    spend(context, PROVIDER_LIMIT, clientOf(request));

  const returnToApp = async (request, reply) => {
    const { state, code } = request.body ?? request.query;
    const visit = await takeVisit(context, request.params.provider, state);
    if (!visit) return sendPage(reply.code(400), LAPSED_PAGE);
    const query = new URLSearchParams({
      ...(await outcomeOf(context, visit, code)),
      state: visit.app.state,
    });
    return reply.redirect(`${visit.app.redirect_uri}?${query}`, 303);
  };

  api.get(
    "/auth/:provider/start",
    {
      config,
      preHandler,
      schema: {
        summary: "Send the browser to Apple or Google",
        params,
        querystring: appRequest(context.settings),
      },
    },
    async (request, reply) =>
      reply.redirect(
        await startVisit(context, request.params.provider, request.query),
      ),
  );

  const callback = {
    summary: "Where the provider sends the browser back",
    params,
  };
  api.get(
    "/auth/:provider/callback",
    { config, schema: { ...callback, querystring: providerAnswer } },
    returnToApp,
  );
  api.post(
    "/auth/:provider/callback",
    { config, schema: { ...callback, body: providerAnswer } },
    returnToApp,
  );

  api.post(
    "/auth/nonce",
    {
      config,
      preHandler,
      schema: {
        summary: "A one-use nonce to ask an ID token with",
        response: { 200: z.object({ nonce: z.string() }) },
      },
    },
    async () => ({ nonce: await issueNonce(context) }),
  );
};
