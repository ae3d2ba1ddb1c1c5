import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { providerPlace } from "../../../test/support/placesApi.js";
import { CENTRE } from "../../../test/support/venues.js";
import { settled, startWithProvider } from "./support.js";

const photo = (id) => ({
  name: `places/a/photos/${id}`,
  authorAttributions: [
    { displayName: "Ana", uri: "https://atlas.example/ana" },
  ],
});

const startWithPhotos = async (t) => {
  const started = await startWithProvider(t, [
    providerPlace("a", "Mira", CENTRE, {
      photos: [photo("one"), photo("two")],
    }),
  ]);
  const [venue] = await settled(started.server);
  return {
    ...started,
    venue,
    open: (index) => started.server.http.inject(venue.photoRefs[index]),
  };
};

test("a photo comes through our server with its credit, is paid for once, and is purged", async (t) => {
  const { server, api, venue, open } = await startWithPhotos(t);
  assert.deepEqual(venue.photoCredits[0], [
    { text: "Ana", url: "https://atlas.example/ana" },
  ]);

  api.calls = [];
  await Promise.all([open(0), open(0), open(0)]);
  const { format, width } = await sharp((await open(0)).rawPayload).metadata();
  assert.deepEqual([format, width], ["webp", 60]);
  assert.deepEqual(
    api.calls.map(({ key }) => key),
    [api.settings.PLACES_KEY, undefined],
  );

  server.clock.advance({ days: 31 });
  await server.runScheduled("purgePlaces");
  assert.equal((await open(0)).statusCode, 404);
});

test("what isn't a picture is never passed on, and an unknown photo costs no call", async (t) => {
  const { server, api, open } = await startWithPhotos(t);
  const { image } = api;
  api.image = Buffer.from("<script>alert(1)</script>");
  assert.equal((await open(0)).json().code, "photo_unavailable");
  api.image = image;
  assert.equal((await open(1)).statusCode, 200);

  api.calls = [];
  assert.equal((await server.guest.get("/photos/a/other")).status, 404);
  assert.deepEqual(api.calls, []);
});
