import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addMember, signInAsStaff } from "../../test/support/perks.js";
import { startTestServer } from "../../test/support/server.js";
import { serveTestCard, TEST_CARD_PATH } from "../perks/testCardPage.js";
import { createTimerChannel } from "../push/timerChannel.js";

const server = await startTestServer();
serveTestCard(server);
const address = await server.listen();
after(server.close);
const business = await addMember(server, { name: "Bao House", city: "Cork" });
await addMember(server, { name: "Forno Blu", city: "Cork" });

test("the code on the test card's page can be redeemed", async () => {
  const page = await (await fetch(address + TEST_CARD_PATH)).text();
  const [, token] = /<textarea[^>]*>([^<]+)/.exec(page);
  const staff = await signInAsStaff(server, business);
  assert.equal((await staff.post("/redemptions", { token })).status, 200);
});

test("the timer announces each member in turn", async () => {
  const titles = [];
  await new Promise((resolve) => {
    const stop = createTimerChannel(address, 50).onMessage(({ title }) => {
      if (titles.push(title) === 2) resolve(stop());
    });
  });
  assert.deepEqual(titles, [
    "New member: Bao House in Cork",
    "New member: Forno Blu in Cork",
  ]);
});
