import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, CENTRE } from "../../../test/support/venues.js";

const model = {
  suggest: (brief) =>
    brief.question === "fail"
      ? Promise.reject(new Error("down"))
      : fixedModel.suggest(brief),
};

let server;
before(async () => {
  server = await startTestServer({ services: { model } });
  await addVenue(server, { id: "casa", cuisine: ["mexican"] });
});
after(() => server.close());

const ask = (diner, text, position = CENTRE) =>
  diner.post("/assistant/questions", { text, ...position });
const chatOf = async (diner) =>
  (await diner.get("/assistant/messages")).body.messages;
const joinDatabase = (services) =>
  startTestServer({
    services,
    settings: { DATABASE_URL: server.settings.DATABASE_URL },
  });

test("the chat keeps its owner's last 20 messages until it is cleared", async () => {
  const [diner, other] = [await server.signIn(), await server.signIn()];
  await ask(other, "Mine");
  for (let number = 1; number <= 11; number += 1)
    await ask(diner, `No. ${number}`);

  const messages = await chatOf(diner);
  assert.equal(messages.length, 20);
  assert.deepEqual([messages[0].role, messages[0].text], ["user", "No. 2"]);
  assert.deepEqual(
    messages[19].venues.map(({ name, reason }) => [name, reason]),
    [["Casa Verde", "Mexican."]],
  );

  await diner.delete("/assistant/messages");
  assert.deepEqual(await chatOf(diner), []);
  assert.equal((await chatOf(other)).length, 2);
});

test("30 of 40 questions sent at once to two processes are answered, and more the next day", async (t) => {
  const second = await joinDatabase({ model });
  t.after(second.close);
  const diner = await server.signIn();
  const clients = [diner, await second.clientFor(diner.user)];
  assert.equal((await ask(diner, "fail")).status, 503);

  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, index) => ask(clients[index % 2], "Hi")),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    ...Array(30).fill(200),
    ...Array(10).fill(429),
  ]);
  assert.deepEqual(
    (await chatOf(diner)).map(({ role }) => role),
    Array(10).fill(["user", "assistant"]).flat(),
  );

  server.clock.advance({ hours: 23 });
  assert.match((await ask(diner, "Hi")).body.message, /30 questions/);
  server.clock.advance({ hours: 1 });
  assert.equal((await ask(diner, "Hi")).status, 200);
});

test("no 24 hours hold more than 30 questions", async () => {
  const diner = await server.signIn();
  await ask(diner, "Hi");
  server.clock.advance({ hours: 23 });
  await Promise.all(Array.from({ length: 29 }, () => ask(diner, "Hi")));
  server.clock.advance({ hours: 2 });
  assert.equal((await ask(diner, "Hi")).status, 200);
  assert.equal((await ask(diner, "Hi")).status, 429);
});

test("with nothing in range, the reply says so without asking the model", async () => {
  const { body } = await ask(await server.signIn(), "fail", {
    lat: -90,
    lng: 180,
  });
  assert.match(body.text, /nothing for that within 2 km/);
  assert.deepEqual(body.venues, []);
});

test("an empty or overlong question, or one from nowhere, is refused with the cause", async () => {
  const diner = await server.signIn();
  assert.match((await ask(diner, " \u0000 ")).body.message, /can't be empty/);
  assert.match(
    (await ask(diner, "a".repeat(501))).body.message,
    /500 characters/,
  );
  assert.match(
    (await ask(diner, "Hi", { lat: "here", lng: 6 })).body.message,
    /latitude/,
  );
  assert.equal((await ask(diner, "🍣".repeat(500))).status, 200);
  assert.equal((await ask(diner, "ab".repeat(250))).status, 200);
});

test("with no model set, the app is told that chat is off", async (t) => {
  const plain = await joinDatabase();
  t.after(plain.close);
  assert.equal((await server.guest.get("/config")).body.assistant, true);
  assert.equal((await plain.guest.get("/config")).body.assistant, false);
  assert.match(
    (await ask(await plain.signIn(), "Hi")).body.message,
    /Chat is off/,
  );
});
