import { forgetCodes } from "../auth/codeStore.js";
import { deliver } from "../auth/mail/deliver.js";
import { addressChangedMail, newAddressMail } from "../auth/mail/messages.js";
import { mailCode, redeemCode } from "../auth/mailedCodes.js";
import { endOtherSessions } from "../auth/sessions.js";
import { Refusal } from "../errors.js";
import { moveUser } from "./users.js";

export const mailAddressCode = async (context, { user, client }, email) => {
  if (email === user.email)
    throw new Refusal(400, "same_address", "That is already your address.");
  await mailCode(context, { email, client, userId: user.id }, newAddressMail);
};

/** Only someone who has read the new address's mail learns whether it has an account. */
export const changeEmail = async (
  context,
  { user, sessionId, client },
  { email, code },
) => {
  await redeemCode(context, { email, client, userId: user.id }, code);
  const moved = await context.db.transaction(async (tx) => {
    await forgetCodes({ ...context, db: tx }, user.email);
    await endOtherSessions(tx, user.id, sessionId);
    return moveUser(tx, user.id, email);
  });
  // The old mailbox may be gone, which is often why people move.
  await Promise.allSettled([
    deliver(context, { to: user.email, ...addressChangedMail(email) }),
  ]);
  return moved;
};
