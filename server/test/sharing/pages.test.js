import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sharedPaths } from "@morselway/rules/links";
import { weeklyHours } from "@morselway/rules/venues/hours";
import { SaxesParser } from "saxes";
import sharp from "sharp";
import { addRoute, editRoute } from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { addStreetGrid, pointAt } from "../../../test/support/streets.js";
import { addVenue } from "../../../test/support/venues.js";

const MARKUP = `<img src=x onerror=alert(1)>`;

const server = await startTestServer({ now: "2027-01-07T12:00Z" });
after(server.close);
await addStreetGrid(server);
const ana = await server.signIn();
const cafe = await addVenue(server, {
  name: "Lantern Coffee",
  kind: "cafe",
  ...pointAt(100),
});
const gelato = await addVenue(server, {
  id: "places/gelato nove",
  name: "Gelato Nove",
  kind: "ice_cream",
  ...pointAt(250, 150),
  openingHours: weeklyHours([{ day: 5, from: 600, to: 1140 }]),
});
const route = await addRoute(ana, [cafe, gelato], { visibility: "link" });
const routePath = sharedPaths.route(route.shareSlug);

const open = (url) => server.http.inject({ url });
const textAt = async (url) =>
  (await open(url)).body.replace(/(<[^>]*>|\s)+/g, " ");

const readXml = (xml) => {
  const [tags, texts] = [[], []];
  const parser = new SaxesParser();
  parser.on("opentag", ({ name }) => tags.push(name));
  parser.on("text", (text) => texts.push(text));
  parser.write(xml).close();
  return { tags, texts };
};

test("a route's page gives times, directions and closures for the start that is picked", async () => {
  assert.match(
    await textAt(`${routePath}?date=2027-01-09&time=18:30`),
    /18:30 1 Lantern Coffee .* 300 m · 4 min .* Turn right onto Lane 1\. .* 19:19 2 Gelato Nove .* Closed by then \(19:00\)/,
  );
});

test("a start that is past or unreadable gives way to the route's usual one", async () => {
  assert.equal(
    await textAt(`${routePath}?date=2020-01-01&time=99:99&time=x`),
    await textAt(routePath),
  );
});

test("a link route has a preview, and stays out of search engines and referrers", async () => {
  const { body, headers } = await open(routePath);
  assert.match(
    body,
    /og:description" content="2 stops in Old Harbour: Lantern Coffee, Gelato Nove"/,
  );
  assert.match(body, /name="robots" content="noindex"/);
  assert.equal(headers["referrer-policy"], "no-referrer");

  const [, picture] = /og:image" content="https:\/\/morselway\.test(.+?)"/.exec(
    body,
  );
  const { format, width, height } = await sharp(
    (await open(picture)).rawPayload,
  ).metadata();
  assert.deepEqual([format, width, height], ["png", 1200, 630]);
});

test("a route made private answers like a link that never was", async () => {
  const shared = await addRoute(ana, [cafe, gelato], { visibility: "link" });
  await editRoute(ana, shared, { visibility: "private" });
  const never = await open("/route/never");
  assert.match(never.body, /This link leads nowhere/);
  for (const part of ["", "/gpx", "/sketch.png"]) {
    const { statusCode, body } = await open(
      sharedPaths.route(shared.shareSlug) + part,
    );
    assert.deepEqual([statusCode, body], [404, never.body]);
  }
  assert.equal((await open("/route/%00")).statusCode, 404);
});

test("a link still opens with the punctuation of the sentence it was pasted into", async () => {
  assert.equal(await textAt(`${routePath}).`), await textAt(routePath));
});

test("the GPX file holds the stops and the street path", async () => {
  const { body, headers } = await open(`${routePath}/gpx`);
  const { tags, texts } = readXml(body);
  assert.equal(
    headers["content-disposition"],
    `attachment; filename="harbour-walk.gpx"`,
  );
  assert.deepEqual(
    tags.filter((tag) => tag.endsWith("pt")),
    ["wpt", "wpt", "trkpt", "trkpt", "trkpt"],
  );
  assert.ok(texts.includes("2. Gelato Nove"));
});

test("markup in a title, a district or a name stays text in pages and exports", async () => {
  const venue = await addVenue(server, {
    name: `">${MARKUP}`,
    address: "A & B\u0008",
    ...pointAt(600),
  });
  const author = await server.signIn({ displayName: MARKUP });
  const { shareSlug } = await addRoute(author, [cafe, venue], {
    title: MARKUP,
    district: MARKUP,
    visibility: "link",
  });

  for (const path of [
    sharedPaths.route(shareSlug),
    sharedPaths.venue(venue.id),
  ]) {
    const { body } = await open(path);
    assert.match(body, /&lt;img src=x onerror=alert\(1\)&gt;/);
    assert.doesNotMatch(body, /<img|<script/);
  }
  const { tags, texts } = readXml(
    (await open(`${sharedPaths.route(shareSlug)}/gpx`)).body,
  );
  assert.deepEqual(
    [texts.includes(MARKUP), tags.includes("img")],
    [true, false],
  );
});

test("a venue's page gives its ratings and hours, and leads into the app", async () => {
  const path = sharedPaths.venue(gelato.id);
  assert.match(
    await textAt(path),
    /No verified reviews .* Closed now · opens Sat 10:00 .* Saturday 10:00–19:00/,
  );
  assert.match(
    (await open(path)).body,
    /href="morselway:\/\/places\/places%2Fgelato%20nove"/,
  );
  assert.equal((await open(sharedPaths.venue("nowhere"))).statusCode, 404);
});
