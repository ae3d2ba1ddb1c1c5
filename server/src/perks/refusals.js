import { NOT_OUR_CODE } from "@morselway/rules/perks/card";
import { Refusal } from "../errors.js";

// None is a 401, which would sign the member of staff out.

export const notOurCode = () =>
  new Refusal(400, NOT_OUR_CODE.code, NOT_OUR_CODE.message);

export const codeExpired = () =>
  new Refusal(
    400,
    "code_expired",
    "This code has expired. Ask the guest to go online and show their card again.",
  );

export const codeUsed = () =>
  new Refusal(
    409,
    "code_used",
    "This code has been used already. Each one works once.",
  );

export const perkPaused = () =>
  new Refusal(
    409,
    "perk_paused",
    "Your perk is paused. A Morselway editor can resume it.",
  );

export const limitReached = (memberName, limit) =>
  new Refusal(
    409,
    "limit_reached",
    `${memberName} has already had this perk ${limit === 1 ? "" : `${limit} times `}today. It is back tomorrow.`,
  );
