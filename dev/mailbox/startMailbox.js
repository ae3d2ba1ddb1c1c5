import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const KEPT_MAILS = 200;

/** An SMTP server on this machine that keeps what it is sent in `mails`, oldest first. */
export const startMailbox = async (smtpOptions) => {
  const mails = [];

  const receive = async (stream, { envelope }) => {
    const { subject, text, html } = await PostalMime.parse(
      await buffer(stream),
    );
    const to = envelope.rcptTo[0].address;
    mails.push({ to, subject, text, html, receivedAt: new Date() });
    if (mails.length > KEPT_MAILS) mails.shift();
  };

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      receive(stream, session).then(() => done(), done),
    ...smtpOptions,
  });
  smtp.on("error", (error) => console.warn(`Mailbox: ${error.message}`));
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    mails,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "Morselway <hello@morselway.test>",
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
