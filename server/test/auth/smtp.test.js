import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { smtpMailer } from "@morselway/server/auth/mail/smtpMailer";
import { startMailbox } from "../../../dev/mailbox/startMailbox.js";
import { readMail } from "../../../test/support/mail.js";
import { startTestServer } from "../../../test/support/server.js";

const REFUSED = { "nobody@example.com": 550, "busy@example.com": 451 };

const onRcptTo = ({ address }, session, done) =>
  done(
    REFUSED[address] &&
      Object.assign(new Error(`No mail for ${address}`), {
        responseCode: REFUSED[address],
      }),
  );

const logged = [];
let mailbox;
let server;
before(async () => {
  mailbox = await startMailbox({ onRcptTo });
  server = await startTestServer({
    settings: { LOG_LEVEL: "info" },
    services: {
      mailer: smtpMailer(mailbox.settings),
      logDestination: { write: (line) => logged.push(line) },
    },
  });
});
after(() => Promise.all([server.close(), mailbox.close()]));

const ask = (email) => server.guest.post("/auth/magic-link", { email });

test("the mail arrives by SMTP, as text and HTML, and its link signs in", async () => {
  const email = "o'neil+food@example.com";
  await ask(email);
  const { code, link, url } = readMail(mailbox.mails, email);
  const [{ subject, html }] = mailbox.mails;
  assert.equal(subject, `${code} is your Morselway sign-in code`);
  assert.ok(html.includes(code) && html.includes(link));
  assert.match(
    (await server.http.inject(url)).body,
    /href="morselway:\/\/account\/sign-in\?email=/,
  );

  const proof = Object.fromEntries(new URL(url).searchParams);
  assert.equal(
    (await server.guest.post("/auth/token", proof)).body.user.email,
    email,
  );
  assert.ok(!logged.join().includes(link));
});

test("a refused address and a busy mail server are told apart, and no address is logged", async () => {
  const [refused, busy] = [
    await ask("nobody@example.com"),
    await ask("busy@example.com"),
  ];
  assert.deepEqual(
    [refused.status, refused.body.code],
    [400, "address_refused"],
  );
  assert.deepEqual([busy.status, busy.body.code], [503, "mail_unavailable"]);
  assert.match(logged.join(), /Couldn't send a mail/);
  assert.doesNotMatch(logged.join(), /example\.com/);
});
