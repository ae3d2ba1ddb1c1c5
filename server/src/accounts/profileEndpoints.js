import { codeInput } from "@morselway/rules/accounts/signIn";
import { emailInput, profileInput, user } from "@morselway/rules/accounts/user";
import { clientOf } from "../auth/clientOf.js";
import { changeEmail, mailAddressCode } from "./changeEmail.js";
import { deleteAccount } from "./deleteAccount.js";
import { renameUser } from "./users.js";

const config = { access: "diner" };
const response = { 200: user };

const callerOf = (request) => ({
  user: request.user,
  sessionId: request.sessionId,
  client: clientOf(request),
});

export const profileEndpoints = (api, context) => {
  api.get(
    "/me",
    { config, schema: { summary: "The signed-in user", response } },
    async (request) => request.user,
  );

  api.patch(
    "/me",
    {
      config,
      schema: {
        summary: "Change the display name",
        body: profileInput,
        response,
      },
    },
    (request) =>
      renameUser(context.db, request.user.id, request.body.displayName),
  );

  api.post(
    "/me/email-code",
    {
      config,
      schema: { summary: "Mail a code to a new address", body: emailInput },
    },
    async (request, reply) => {
      await mailAddressCode(context, callerOf(request), request.body.email);
      return reply.code(204).send();
    },
  );

  api.put(
    "/me/email",
    {
      config,
      schema: {
        summary: "Move to a new address, by its code",
        body: codeInput,
        response,
      },
    },
    (request) => changeEmail(context, callerOf(request), request.body),
  );

  api.delete(
    "/me",
    { config, schema: { summary: "Delete the account and all its data" } },
    async (request, reply) => {
      await deleteAccount(context, request.user);
      return reply.code(204).send();
    },
  );
};
