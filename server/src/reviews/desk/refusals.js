import { Refusal } from "../../errors.js";

export const noSuchReceipt = () =>
  new Refusal(
    404,
    "no_such_receipt",
    "That receipt is no longer there. Its author may have deleted the review.",
  );

export const alreadyDecided = () =>
  new Refusal(409, "already_decided", "This has already been decided.");

export const ownWork = () =>
  new Refusal(
    403,
    "own_work",
    "You wrote this, so another editor must decide.",
  );
