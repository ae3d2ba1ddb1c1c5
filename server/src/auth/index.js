import * as z from "zod";
import { authEndpoints } from "./endpoints.js";
import { linkPage } from "./linkPage.js";
import { smtpMailer } from "./mail/smtpMailer.js";
import { providerEndpoints } from "./providers/endpoints.js";
import { openIdentityProviders, providerSettings } from "./providers/setUp.js";

const forgetLapsedSecrets = async ({ db, now }) => {
  for (const table of ["mailed_codes", "sessions", "sign_in_tickets"]) {
    await db.run(`delete from ${table} where expires_at <= $1`, [now()]);
  }
};

export default {
  settings: {
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "must look like smtps://user:password@host:465",
    }),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
    ...providerSettings,
  },
  services: (settings) => ({
    mailer: smtpMailer(settings),
    identityProviders: openIdentityProviders(settings),
  }),
  appConfig: ({ identityProviders }) => ({
    signInProviders: Object.keys(identityProviders),
  }),
  endpoints: [authEndpoints, providerEndpoints],
  pages: linkPage,
  jobs: {
    forgetLapsedSecrets: { schedule: "11 * * * *", run: forgetLapsedSecrets },
  },
};
