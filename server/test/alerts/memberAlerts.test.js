import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { addMember } from "../../../test/support/perks.js";
import { startTestServer } from "../../../test/support/server.js";
import { changeBusiness } from "../../src/perks/businesses.js";

const server = await startTestServer();
after(server.close);
beforeEach(() => server.clock.advance({ minutes: 1 }));

const join = (name, city = "Aachen") => addMember(server, { name, city });

const openPhone = async () => {
  const diner = await server.signIn();
  let cursor = 0;
  return {
    subscribe: async (memberAlerts, pushEndpoint) => {
      server.clock.advance({ seconds: 1 });
      return (
        await diner.put("/alerts/subscription", { memberAlerts, pushEndpoint })
      ).body;
    },
    poll: async () => {
      const { body } = await diner.get("/alerts", { cursor });
      cursor = body.cursor;
      return body.alert;
    },
  };
};

test("a new member alerts once, with its city, only those who opted in", async () => {
  const [keen, silent] = [await openPhone(), await openPhone()];
  await keen.subscribe(true);
  const { id, venueId } = await join("Bao House");
  assert.deepEqual(await keen.poll(), {
    title: "New member: Bao House in Aachen",
    body: "With your card: 10% off",
    venueId,
  });
  assert.equal(await silent.poll(), null);

  await changeBusiness(server.context, id, { active: false });
  await changeBusiness(server.context, id, { active: true, perkText: "Tea" });
  assert.equal(await keen.poll(), null);
});

test("several new members make one alert", async () => {
  const phone = await openPhone();
  await phone.subscribe(true);
  for (const name of ["Ada", "Bo", "Cy", "Di"]) await join(name);
  const { venueId } = await join("Eno", "Helsinki");
  assert.deepEqual(await phone.poll(), {
    title: "Eno and 4 more have joined",
    body: "New perks at Eno in Helsinki, Di in Aachen, Cy in Aachen and 2 more.",
    venueId,
  });
  assert.equal(await phone.poll(), null);
});

test("members who joined while alerts were off, are paused or are old news raise none", async () => {
  const phone = await openPhone();
  await phone.subscribe(true);
  await phone.subscribe(false);
  await join("While off");
  await phone.subscribe(true);
  await changeBusiness(server.context, (await join("Paused")).id, {
    active: false,
  });
  assert.equal(await phone.poll(), null);

  await join("Old news");
  server.clock.advance({ days: 15 });
  assert.equal(await phone.poll(), null);
});

test("the push endpoint is kept while alerts are on, and dropped after", async () => {
  const phone = await openPhone();
  await phone.subscribe(true, "phone-1");
  assert.equal((await phone.subscribe(true)).pushEndpoint, "phone-1");
  assert.equal((await phone.subscribe(false)).pushEndpoint, null);
});
