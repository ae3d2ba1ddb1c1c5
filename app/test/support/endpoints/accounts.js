import { randomUUID } from "node:crypto";
import { favouriteList } from "@morselway/rules/accounts/favourites";
import { preferences } from "@morselway/rules/accounts/preferences";
import { codeInput, proof } from "@morselway/rules/accounts/signIn";
import { emailInput, profileInput, user } from "@morselway/rules/accounts/user";
import { refusal } from "../fakeApi";

export const MAILED = { code: "123456", link: "the-mailed-link" };

/** Opens a session, on a new account unless `data` has one at that address. */
export const grantSession = (data, { email, ...fields }) => {
  data.accounts[email] ??= {
    user: user.parse({
      id: randomUUID(),
      email,
      displayName: null,
      role: "diner",
      staffBusinessId: null,
      memberAlerts: false,
      createdAt: "2026-03-01T12:00:00.000Z",
      ...fields,
    }),
    preferences: null,
    favourites: {},
  };
  const account = data.accounts[email];
  const token = randomUUID();
  data.sessions.set(`Bearer ${token}`, account);
  return { token, user: account.user, preferences: account.preferences };
};

export default ({ data, on }) => {
  data.accounts = {};
  data.sessions = new Map();

  const onOwn = (endpoint, schemas, handle) =>
    on(endpoint, schemas, (request) => {
      const account = data.sessions.get(request.headers.Authorization);
      if (!account) throw refusal(401, "session_ended", "Sign in again.");
      if (!data.accounts[account.user.email])
        throw refusal(401, "account_deleted", "This account was deleted.");
      return handle(account, request);
    });

  const checkMailed = ({ code, link }) => {
    if (code !== MAILED.code && link !== MAILED.link)
      throw refusal(400, "wrong_code", "That isn't what we mailed.");
  };

  on("POST /auth/magic-link", { body: emailInput }, () => ({ sent: true }));
  on("POST /auth/token", { body: proof }, ({ body }) => {
    checkMailed(body);
    return grantSession(data, { email: body.email });
  });
  onOwn("POST /auth/renew", {}, (account) => grantSession(data, account.user));
  onOwn("POST /auth/sign-out", {}, (account, { headers }) => {
    data.sessions.delete(headers.Authorization);
  });

  onOwn("PATCH /me", { body: profileInput }, (account, { body }) =>
    Object.assign(account.user, body),
  );
  onOwn("POST /me/email-code", { body: emailInput }, () => null);
  onOwn("PUT /me/email", { body: codeInput }, (account, { body }) => {
    checkMailed(body);
    delete data.accounts[account.user.email];
    data.accounts[body.email] = account;
    return Object.assign(account.user, { email: body.email });
  });
  onOwn("DELETE /me", {}, (account) => {
    delete data.accounts[account.user.email];
  });

  onOwn(
    "GET /preferences",
    { response: preferences },
    (account) => account.preferences ?? {},
  );
  onOwn(
    "PUT /preferences",
    { body: preferences },
    (account, { body }) => (account.preferences = body),
  );

  onOwn("GET /favourites", { response: favouriteList }, ({ favourites }) => ({
    favourites: Object.values(favourites),
  }));
  onOwn(
    "PUT /favourites/:venueId",
    {},
    ({ favourites }, { params: { venueId } }) => {
      const venue = data.venues.find(({ id }) => id === venueId);
      if (!venue)
        throw refusal(404, "venue_not_found", "We can't find that place.");
      favourites[venueId] ??= { venueId, venue, createdAt: new Date() };
    },
  );
  onOwn("DELETE /favourites/:venueId", {}, ({ favourites }, { params }) => {
    delete favourites[params.venueId];
  });
};
