import * as z from "zod";
import { email } from "./user.js";

export const CODE_DIGITS = 6;

export const CODE_MINUTES = 15;

export const PROVIDER_NAMES = { apple: "Apple", google: "Google" };

export const signInPaths = {
  /** The page that a mailed link opens. */
  mailedLink: "/sign-in",
  /** The app's screen that takes the link from there. */
  screen: "/account/sign-in",
  /** Where Apple's and Google's sign-in comes back to the app. */
  providerReturn: "/account/return",
};

const code = z
  .string({ error: `Enter the ${CODE_DIGITS} digits from the e-mail.` })
  .overwrite((text) => text.normalize("NFKC").replace(/[\s\p{P}\p{Cf}]/gu, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`));

export const codeInput = z.object({ email, code });

const secret = z.string().min(1).max(200);

export const linkInput = z.object({ email, link: secret });

export const provider = z.enum(Object.keys(PROVIDER_NAMES));

/** Each way to earn a session. */
export const proof = z.union(
  [
    codeInput,
    linkInput,
    z.object({ grant: secret, codeVerifier: secret }),
    z.object({ provider, idToken: z.string().max(8000), nonce: secret }),
  ],
  {
    error:
      "Send an address with its code or link, or a provider's ID token with its nonce.",
  },
);
