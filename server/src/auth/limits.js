import { DAY_SECONDS } from "@morselway/rules/venues/clock";

const MINUTE = 60;

export const TRIES_PER_CODE = 5;

export const MAIL_LIMITS = {
  email: {
    name: "mails to an address",
    max: 5,
    seconds: 15 * MINUTE,
    message:
      "We've sent that address several e-mails. Use the link in one of them, or ask again in 15 minutes.",
  },
  client: {
    name: "mails for a client",
    max: 30,
    seconds: 15 * MINUTE,
    message:
      "Too many codes were asked for from your network. Try again in 15 minutes.",
  },
};

// These span codes, so a new code buys no new guesses. Links can't be guessed and stay
// exempt, so a stranger's wrong guesses lock nobody out.
export const GUESS_LIMITS = {
  email: {
    name: "guesses at an address",
    max: 15,
    seconds: DAY_SECONDS,
    message:
      "Too many wrong codes for that address. Use the link in the sign-in e-mail, or try tomorrow.",
  },
  client: {
    name: "guesses by a client",
    max: 100,
    seconds: 15 * MINUTE,
    message:
      "Too many wrong codes came from your network. Try again in 15 minutes.",
  },
};

export const PROVIDER_LIMIT = {
  name: "provider sign-ins by a client",
  max: 100,
  seconds: 15 * MINUTE,
  message: "Too many sign-ins came from your network. Try again in 15 minutes.",
};
