import { linkInput, signInPaths } from "@morselway/rules/accounts/signIn";
import { APP_SCHEME } from "@morselway/rules/links";
import { html } from "../http/markup.js";
import { sendPage } from "../sharing/page.js";

const waysIn = (mailed) => {
  const path = `${signInPaths.screen}?${new URLSearchParams(mailed)}`;
  return html`
    <p class="card">
      Choose where to continue. To sign in on another device, type the code from
      the e-mail there.
    </p>
    <a class="button" href="${APP_SCHEME}:/${path}">Open the app</a>
    <a class="button secondary" href="${path}">Continue in this browser</a>
  `;
};

const CUT_SHORT = html`
  <p class="card">
    Part of this link is missing. Type the code from the e-mail in the app
    instead.
  </p>
`;

/** Mail scanners open links before people do, so this page spends nothing. */
export const linkPage = (site) =>
  site.get(signInPaths.mailedLink, async (request, reply) => {
    const { data: mailed } = linkInput.safeParse(request.query);
    return sendPage(reply.code(mailed ? 200 : 400), {
      title: "Sign in",
      subtitle: mailed?.email,
      body: mailed ? waysIn(mailed) : CUT_SHORT,
    });
  });
