import { randomInt } from "node:crypto";
import { CODE_DIGITS } from "@morselway/rules/accounts/signIn";
import { Refusal } from "../errors.js";
import { refund, spend } from "../system/rateLimit.js";
import { findLink, saveCode, spendCodes, tryNewestCode } from "./codeStore.js";
import { randomToken } from "./keys.js";
import { GUESS_LIMITS, MAIL_LIMITS } from "./limits.js";
import { deliver } from "./mail/deliver.js";

// A claim to an address is `{email, client}`, with a `userId` when an account is moving there.

const spendLimits = async (context, limits, claim) => {
  await spend(context, limits.client, claim.client);
  await spend(context, limits.email, claim.email);
};

const refundLimits = async (context, limits, claim) => {
  await refund(context, limits.client, claim.client);
  await refund(context, limits.email, claim.email);
};

const lapsed = (what) =>
  new Refusal(
    400,
    "code_expired",
    `That ${what} has expired or is used up. Ask for a new one.`,
  );

const settle = async (context, claim, found, what) => {
  if (!found || !(await spendCodes(context, claim, found.id)))
    throw lapsed(what);
  // A mail that its reader acted on was no nuisance.
  await refundLimits(context, MAIL_LIMITS, claim);
};

/** `compose({code, link})` writes the mail. A failed send leaves the earlier code working. */
export const mailCode = async (context, claim, compose) => {
  await spendLimits(context, MAIL_LIMITS, claim);
  const secrets = {
    code: String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0"),
    link: randomToken(),
  };
  try {
    await deliver(context, { to: claim.email, ...compose(secrets) });
  } catch (error) {
    await refund(context, MAIL_LIMITS.email, claim.email);
    throw error;
  }
  await saveCode(context, claim, secrets);
};

export const redeemCode = async (context, claim, code) => {
  await spendLimits(context, GUESS_LIMITS, claim);
  const newest = await tryNewestCode(context, claim, code);
  if (newest && !newest.isRight) {
    throw new Refusal(
      400,
      "wrong_code",
      "That code isn't right. Check the newest e-mail from us.",
    );
  }
  await settle(context, claim, newest, "code");
  await refundLimits(context, GUESS_LIMITS, claim);
};

export const redeemLink = async (context, claim, link) =>
  settle(context, claim, await findLink(context, claim, link), "link");
