import { Refusal } from "../../errors.js";

const isUnknownRecipient = ({ command, responseCode }) =>
  command === "RCPT TO" && responseCode >= 500;

/** Sends while the user waits, so that they hear of a failure and no job holds their address. */
export const deliver = async ({ mailer, log }, mail) => {
  try {
    await mailer.send(mail);
  } catch (error) {
    // A mail server's own words quote the address, so they stay out of the log.
    const { code, command, responseCode } = error;
    log.warn({ code, command, responseCode }, "Couldn't send a mail");
    throw isUnknownRecipient(error)
      ? new Refusal(
          400,
          "address_refused",
          "Mail to that address was refused. Check it for a typo.",
        )
      : new Refusal(
          503,
          "mail_unavailable",
          "We couldn't send the e-mail just now. Try again in a moment.",
        );
  }
};
