import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { after, test } from "node:test";
import { API_BASE } from "@morselway/rules/links";
import {
  addMember,
  showCard,
  signInAsStaff,
} from "../../../test/support/perks.js";
import { startTestServer } from "../../../test/support/server.js";

const NOON = "2027-01-09T12:00Z";
const TILLS = 50;

const server = await startTestServer();
const secondProcess = fork(new URL("secondProcess.js", import.meta.url));
secondProcess.send({
  now: NOON,
  settings: { DATABASE_URL: server.settings.DATABASE_URL },
});
const [secondAddress] = await once(secondProcess, "message");
const addresses = [await server.listen(), secondAddress];
server.clock.set(NOON);

after(async () => {
  secondProcess.kill();
  await once(secondProcess, "exit");
  await server.close();
});

const eachTill = (make) => Promise.all(Array.from({ length: TILLS }, make));

const confirmAtOnce = async (perkLimitPerDay, cards) => {
  const business = await addMember(server, { perkLimitPerDay });
  const staff = await eachTill(() => signInAsStaff(server, business));
  const outcomes = {};
  await eachTill(async (_, till) => {
    const answer = await fetch(
      `${addresses[till % 2]}${API_BASE}/redemptions`,
      {
        method: "POST",
        headers: {
          authorization: `Bearer ${staff[till].token}`,
          "content-type": "application/json",
        },
        body: JSON.stringify(cards[till % cards.length]),
      },
    );
    const { code = "redeemed" } = await answer.json();
    outcomes[code] = (outcomes[code] ?? 0) + 1;
  });
  const { total } = (await staff[0].get("/redemptions/today")).body;
  return { ...outcomes, recorded: total };
};

for (const limit of [1, 3]) {
  test(`fifty codes of one member, across two processes, stop at a limit of ${limit}`, async () => {
    const diner = await server.signIn();
    const cards = await eachTill(() => showCard(diner));
    assert.deepEqual(await confirmAtOnce(limit, cards), {
      redeemed: limit,
      limit_reached: TILLS - limit,
      recorded: limit,
    });
  });

  test(`one code at fifty tills is spent once, with a limit of ${limit}`, async () => {
    const card = await showCard(await server.signIn());
    assert.deepEqual(await confirmAtOnce(limit, [card]), {
      redeemed: 1,
      code_used: TILLS - 1,
      recorded: 1,
    });
  });
}
