import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, beforeEach, test } from "node:test";
import { readMail } from "../../../test/support/mail.js";
import { startTestServer } from "../../../test/support/server.js";

let server;
let email;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  server.clock.advance({ days: 2 });
});

const ask = (address = email) =>
  server.guest.post("/auth/magic-link", { email: address });
const redeem = (proof) => server.guest.post("/auth/token", { email, ...proof });
const newMail = async () => {
  assert.equal((await ask()).status, 200);
  return readMail(server.mails, email);
};
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const atOnce = (times, call) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(index)));
const count = (answers, status) =>
  answers.filter((answer) => answer.status === status).length;

test("a mailed code signs in once, as a diner without a name", async () => {
  const { code, link } = await newMail();
  const { body } = await redeem({ code });
  assert.deepEqual(
    [body.user.email, body.user.role, body.user.displayName],
    [email, "diner", null],
  );
  const me = await server.guest.call("GET", "/me", {
    headers: { authorization: `Bearer ${body.token}` },
  });
  assert.deepEqual(me.body, body.user);
  assert.equal((await redeem({ code })).body.code, "code_expired");
  assert.equal((await redeem({ link })).body.code, "code_expired");
});

test("a mail scanner's visits spend nothing", async () => {
  const { url, link } = await newMail();
  assert.match(url, /^https:\/\/morselway\.test\/sign-in\?/);
  for (const method of ["GET", "HEAD", "GET"]) {
    assert.equal((await server.http.inject({ method, url })).statusCode, 200);
  }
  assert.equal((await redeem({ link })).status, 200);
  assert.equal((await redeem({ link })).status, 400);
});

test("an address and a code count however they are typed", async () => {
  await ask(" Ana@Example.com ");
  const { code } = readMail(server.mails, "ana@example.com");
  const first = await redeem({
    email: "ANA@example.com",
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  email = "ana@example.com";
  const second = await redeem({ code: (await newMail()).code });
  assert.equal(first.body.user.id, second.body.user.id);
});

test("a code of the wrong length is explained", async () => {
  assert.equal(
    (await redeem({ code: "123" })).body.message,
    "Enter the 6 digits from the e-mail.",
  );
});

test("the answer is the same with and without an account", async () => {
  const { user } = await server.signIn();
  const [known, unknown] = [await ask(user.email), await ask()];
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test("codes and links last 15 minutes", async () => {
  const fresh = await newMail();
  server.clock.advance({ minutes: 14 });
  assert.equal((await redeem({ code: fresh.code })).status, 200);
  const { code, link } = await newMail();
  server.clock.advance({ minutes: 15 });
  assert.equal((await redeem({ code })).body.code, "code_expired");
  assert.equal((await redeem({ link })).body.code, "code_expired");
});

test("one address's secrets don't open another", async () => {
  const { link } = await newMail();
  await ask("other@example.com");
  assert.equal(
    (await redeem({ email: "other@example.com", link })).status,
    400,
  );
});

test("the database holds neither the secrets nor the address", async () => {
  const { code, link } = await newMail();
  const row = await server.db.row(
    "select * from mailed_codes order by id desc limit 1",
  );
  const stored = Object.values(row).join();
  assert.deepEqual(
    [code, link, email].filter((secret) => stored.includes(secret)),
    [],
  );
});

test("of many uses at once, one signs in", async () => {
  const { code, link } = await newMail();
  assert.equal(
    count(
      await atOnce(8, (index) => redeem(index % 2 ? { code } : { link })),
      200,
    ),
    1,
  );
});

test("a code takes five guesses, even in parallel", async () => {
  const { code } = await newMail();
  const answers = await atOnce(10, () => redeem({ code: otherThan(code) }));
  assert.equal(
    answers.filter(({ body }) => body.code === "wrong_code").length,
    5,
  );
  assert.equal((await redeem({ code })).body.code, "code_expired");
});

test("new codes buy no endless guesses, and the link still lets the owner in", async () => {
  for (let round = 0; round < 3; round++) {
    const { code } = await newMail();
    await atOnce(5, () => redeem({ code: otherThan(code) }));
    server.clock.advance({ hours: 1 });
  }
  const { code, link } = await newMail();
  assert.equal((await redeem({ code })).status, 429);
  assert.equal((await redeem({ link })).status, 200);
});

test("an address gets five unanswered mails in 15 minutes", async () => {
  const answers = await atOnce(7, () => ask());
  assert.deepEqual([count(answers, 200), count(answers, 429)], [5, 2]);
  server.clock.advance({ minutes: 15 });
  assert.equal((await ask()).status, 200);
});

test("a client gets 30 mails, however it varies its IPv6 address", async () => {
  const askFrom = (remoteAddress) =>
    server.guest.call("POST", "/auth/magic-link", {
      remoteAddress,
      payload: { email: `${randomUUID()}@example.com` },
    });
  assert.equal(
    count(await atOnce(32, (index) => askFrom(`2001:db8::${index}`)), 200),
    30,
  );
  assert.equal((await askFrom("2001:db8:0:1::1")).status, 200);
});

test("someone who signs in often meets no limit", async () => {
  for (let time = 0; time < 20; time++) {
    assert.equal((await redeem({ code: (await newMail()).code })).status, 200);
  }
});

test("lapsed codes are swept, and live ones stay", async () => {
  await newMail();
  await server.runScheduled("forgetLapsedSecrets");
  assert.deepEqual(await server.db.row("select count(*) from mailed_codes"), {
    count: 1,
  });
});
