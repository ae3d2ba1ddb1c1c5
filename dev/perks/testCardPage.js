import { CARD_REFRESH_SECONDS } from "@morselway/rules/perks/card";
import { findOrCreateUser } from "@morselway/server/accounts/users";
import { html } from "@morselway/server/http/markup";
import { issueCardToken } from "@morselway/server/perks/cardToken";
import { sendPage } from "@morselway/server/sharing/page";
import QRCode from "qrcode";
import { TEST_LOGINS } from "../seed/accounts.js";

export const TEST_CARD_PATH = "/test-card";

/** The test diner's live code, so that one person with one browser can play both sides of the till. */
export const serveTestCard = ({ http, context }) =>
  http.get(TEST_CARD_PATH, async (request, reply) => {
    const diner = await findOrCreateUser(context, TEST_LOGINS.diner.email);
    const token = issueCardToken(context, diner.id);
    const picture = await QRCode.toString(token, { type: "svg", width: 260 });
    return sendPage(reply, {
      title: "Try a redemption",
      subtitle: `${TEST_LOGINS.diner.displayName} is at your till.`,
      head: html`<meta
        http-equiv="refresh"
        content="${CARD_REFRESH_SECONDS}"
      />`,
      body: html`<section class="card">
        <p>
          Sign in to the app as <strong>${TEST_LOGINS.staff.email}</strong>. On
          the Card tab choose “Scan cards”, then “Enter a code”, and paste this:
        </p>
        <p>
          <textarea aria-label="Card code" cols="32" rows="4" readonly>
${token}</textarea>
        </p>
        <p>Or show this to the scanner's camera. A code lasts two minutes.</p>
        ${html([picture])}
      </section>`,
    });
  });
