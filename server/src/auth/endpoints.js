import { preferences } from "@morselway/rules/accounts/preferences";
import { proof } from "@morselway/rules/accounts/signIn";
import { emailInput, user } from "@morselway/rules/accounts/user";
import * as z from "zod";
import { findPreferences } from "../accounts/preferences.js";
import { findOrCreateUser } from "../accounts/users.js";
import { clientOf } from "./clientOf.js";
import { signInMail } from "./mail/messages.js";
import { mailCode, redeemCode, redeemLink } from "./mailedCodes.js";
import { redeemGrant, redeemIdToken } from "./providers/signIn.js";
import { endSession, renewSession, startSession } from "./sessions.js";

const session = z.object({ token: z.string(), user });

const userProvedBy = async (context, body, client) => {
  if (body.grant) return redeemGrant(context, body);
  if (body.provider) return redeemIdToken(context, body);

  const claim = { email: body.email, client };
  if (body.link) await redeemLink(context, claim, body.link);
  else await redeemCode(context, claim, body.code);
  return findOrCreateUser(context, body.email);
};

export const authEndpoints = (api, context) => {
  api.post(
    "/auth/magic-link",
    {
      config: { access: "guest" },
      schema: {
        summary: "Mail a sign-in link and code",
        body: emailInput,
        response: { 200: z.object({ sent: z.literal(true) }) },
      },
    },
    async (request) => {
      const { email } = request.body;
      await mailCode(context, { email, client: clientOf(request) }, (secrets) =>
        signInMail(context.settings.PUBLIC_URL, email, secrets),
      );
      return { sent: true };
    },
  );

  api.post(
    "/auth/token",
    {
      config: { access: "guest" },
      schema: {
        summary:
          "Exchange a mailed code or link, or a provider's proof, for a session",
        body: proof,
        response: {
          200: session.extend({ preferences: preferences.nullable() }),
        },
      },
    },
    async (request) => {
      const proved = await userProvedBy(
        context,
        request.body,
        clientOf(request),
      );
      return {
        token: await startSession(context, proved.id),
        user: proved,
        preferences: await findPreferences(context.db, proved.id),
      };
    },
  );

  api.post(
    "/auth/renew",
    {
      config: { access: "diner" },
      schema: { summary: "Extend this session", response: { 200: session } },
    },
    async (request) => ({
      token: await renewSession(context, request.sessionId),
      user: request.user,
    }),
  );

  api.post(
    "/auth/sign-out",
    { config: { access: "diner" }, schema: { summary: "End this session" } },
    async (request, reply) => {
      await endSession(context.db, request.sessionId);
      return reply.code(204).send();
    },
  );
};
