import { API_BASE } from "@morselway/rules/links";
import { findOrCreateUser } from "@morselway/server/accounts/users";
import { readMail } from "../../support/mail.js";

/** Leaves a session in the browser, for the app's next start. Gives that account's API client. */
export const signIn = async (page, server, email) => {
  const client = await server.clientFor(
    await findOrCreateUser(server.context, email),
  );
  const { body: user } = await client.get("/me");
  await page.goto(`${server.url}${API_BASE}/health`);
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    "morselway.session": JSON.stringify({
      userId: user.id,
      token: client.token,
    }),
    "morselway/1/account/user": JSON.stringify(user),
  });
  return client;
};

/** On the sign-in screen. Gives the `{code, url}` that the mail brought. */
export const askForMail = async (page, server, email) => {
  await page.getByLabel("E-mail address").fill(email);
  await page.getByRole("button", { name: "E-mail me a code" }).click();
  await page.getByLabel("6-digit code").waitFor();
  return readMail(server.standIns.mailbox.mails, email);
};

/** Goes through the sign-in screen as a user does. */
export const signInByCode = async (page, server, email) => {
  const { code } = await askForMail(page, server, email);
  await page.getByLabel("6-digit code").fill(code);
};
