import { CODE_MINUTES, signInPaths } from "@morselway/rules/accounts/signIn";
import { layOutMail } from "./layout.js";

const ABOUT_THE_CODE = `It works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this e-mail and share the code with nobody.`;

export const signInMail = (publicUrl, email, { code, link }) =>
  layOutMail({
    subject: `${code} is your Morselway sign-in code`,
    heading: "Sign in to Morselway",
    intro: "Type this code in the app, or use the link below it.",
    code,
    action: {
      label: "Sign in",
      url: `${publicUrl}${signInPaths.mailedLink}?${new URLSearchParams({ email, link })}`,
    },
    note: ABOUT_THE_CODE,
  });

export const newAddressMail = ({ code }) =>
  layOutMail({
    subject: `${code} confirms your new Morselway address`,
    heading: "Confirm your new address",
    intro: "Type this code in the app to move your account to this address.",
    code,
    note: ABOUT_THE_CODE,
  });

export const addressChangedMail = (newEmail) =>
  layOutMail({
    subject: "Your Morselway address has changed",
    heading: "Your address has changed",
    intro: `Your account now signs in with ${newEmail}, and your other devices were signed out.`,
    note: "If this wasn't you, reply to this e-mail straight away.",
  });
