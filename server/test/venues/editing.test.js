import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../../test/support/server.js";
import { addVenue, CENTRE } from "../../../test/support/venues.js";

// A Saturday, 01:15 in Germany.
const server = await startTestServer({ now: "2027-01-09T00:15Z" });
after(server.close);
const editor = await server.signIn({ role: "editor" });

const found = async (client, path, query) =>
  (await client.get(path, { ...CENTRE, ...query })).body.venues.map(
    ({ name }) => name,
  );

test("a new venue is found at once, by its tags and hours too", async () => {
  const { body } = await editor.post("/editor/venues", {
    name: " Night  Owl ",
    position: CENTRE,
    tags: ["view"],
    priceLevel: 2,
    website: "owl.example",
    hours: Array(7).fill("Closed").with(4, "19-2"),
  });
  assert.equal(body.website, "https://owl.example/");
  assert.deepEqual(
    await found(server.guest, "/venues", {
      tags: "view",
      budget: "2",
      openNow: "true",
    }),
    ["Night Owl"],
  );
});

test("one place sent twice at once is added once", async () => {
  const answers = await Promise.all(
    ["Café Twin", "cafe twin"].map((name) =>
      editor.post("/editor/venues", { name, position: CENTRE }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("corrections outlast a new import, and other fields still follow it", async () => {
  const { id } = await addVenue(server, {
    name: "Misspelt",
    phone: "0241 11111",
  });
  await editor.patch(`/editor/venues/${id}`, { name: "Corrected", phone: "" });
  await editor.patch(`/editor/venues/${id}`, {
    taxNumber: "DE123456789",
    receiptNames: ["Gastro GmbH"],
  });
  await addVenue(server, {
    id,
    name: "Misspelt",
    phone: "0241 11111",
    address: "Markt 4",
  });

  const { body } = await editor.get(`/editor/venues/${id}`);
  assert.deepEqual(body, {
    ...body,
    name: "Corrected",
    phone: null,
    address: "Markt 4",
    taxNumber: "DE123456789",
    receiptNames: ["Gastro GmbH"],
  });
});

test("a closed venue leaves Discover, and editors can find and reopen it", async () => {
  const { id } = await addVenue(server, { name: "Phoenix" });
  await editor.patch(`/editor/venues/${id}`, { status: "closed_for_good" });
  assert.deepEqual(await found(server.guest, "/venues", { q: "phoenix" }), []);
  assert.deepEqual(await found(editor, "/editor/venues", { q: "phoenix" }), [
    "Phoenix",
  ]);

  await editor.patch(`/editor/venues/${id}`, { status: "open" });
  assert.deepEqual(await found(server.guest, "/venues", { q: "phoenix" }), [
    "Phoenix",
  ]);
});

test("a bad correction is refused with its cause, and changes nothing", async () => {
  const venue = await addVenue(server);
  const refusals = [
    [{ name: " " }, /name can't be empty/],
    [{ website: "javascript:alert(1)" }, /web address/],
    [{ phone: "ask us" }, /digits/],
    [{ hours: Array(7).fill("9-5") }, /24-hour clock/],
    [{ hours: Array(7).fill("9-17").with(6, "") }, /Sunday's hours/],
    [{ position: { lat: 91, lng: 0 } }, /latitude/],
    [{ externalRating: 5 }, /externalRating/],
  ];
  for (const [changes, cause] of refusals) {
    const { status, body } = await editor.patch(
      `/editor/venues/${venue.id}`,
      changes,
    );
    assert.equal(status, 400);
    assert.match(body.message, cause);
  }
  assert.deepEqual((await server.guest.get(`/venues/${venue.id}`)).body, venue);
  assert.equal(
    (await editor.patch("/editor/venues/nowhere", { name: "X" })).status,
    404,
  );
});
