import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { RECEIPT_MAX_BYTES } from "@morselway/rules/receipts";
import sharp from "sharp";
import {
  blankPhoto,
  multipart,
  startReviewServer,
} from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const sendWith = async (fields) =>
  server.send(await server.signIn(), await server.addVenue(), fields);

test("a review starts out pending, with its text tidied", async () => {
  const { status, body } = await sendWith({
    text: " Lovely\r\ntacos\0 ",
    tags: "view,cosy,view",
  });

  assert.equal(status, 201);
  assert.deepEqual(
    [body.status, body.withModerators, body.text, body.tags],
    ["pending", false, "Lovely\ntacos", ["view", "cosy"]],
  );
});

test("1,000 emoji are accepted as the text, and 1,001 are not", async () => {
  const text = "🌮".repeat(1000);
  assert.equal((await sendWith({ text })).body.text, text);
  assert.match(
    (await sendWith({ text: `${text}🌮` })).body.message,
    /1,000 characters/,
  );
});

test("a bad upload is refused with its cause, and starts no wait", async () => {
  const [diner, venue] = [await server.signIn(), await server.addVenue()];
  const refusals = [
    [{ food: 6 }, 400, /food 1 to 5 stars/],
    [{ service: "" }, 400, /service 1 to 5 stars/],
    [{ value: "4.5" }, 400, /value 1 to 5 stars/],
    [{ tags: "haunted" }, 400, /tags from the list/],
    [{ text: "a".repeat(100_000) }, 400, /1,000 characters/],
    [{ venueId: "nowhere" }, 404, /can't find that place/],
    [{ receipt: null }, 400, /photo of your receipt/],
    [{ receipt: Buffer.alloc(0) }, 415, /JPEG, PNG or WebP/],
    [{ receipt: Buffer.from("%PDF-1.7") }, 415, /JPEG, PNG or WebP/],
    [{ receipt: Buffer.alloc(RECEIPT_MAX_BYTES + 1) }, 413, /over 15 MB/],
  ];
  for (const [fields, status, message] of refusals) {
    const answer = await server.send(diner, venue, fields);
    assert.match(answer.body.message, message);
    assert.equal(answer.status, status);
  }
  assert.equal((await server.send(diner, venue)).status, 201);
});

test("a body that is no whole form is refused", async () => {
  const diner = await server.signIn();
  const sendRaw = (type, payload) =>
    diner.call("POST", "/reviews", {
      headers: { "content-type": type },
      payload,
    });
  const cutOff =
    '--x\r\nContent-Disposition: form-data; name="receipt"; filename="a.jpg"\r\n\r\nabc';
  const twoPhotos = multipart({ receipt: Buffer.from("a") });
  twoPhotos.append("receipt", new Blob(["b"]), "b.jpg");

  assert.equal((await diner.post("/reviews", { food: 5 })).status, 400);
  assert.equal((await sendRaw("multipart/form-data", "abc")).status, 400);
  assert.equal(
    (await sendRaw("multipart/form-data; boundary=x", cutOff)).status,
    400,
  );
  assert.equal((await diner.post("/reviews", twoPhotos)).status, 400);
});

test("the stored photo is upright and has no metadata", async () => {
  const receipt = await blankPhoto(20)
    .withExif({ IFD0: { Make: "A phone" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { body } = await sendWith({ receipt });

  const { image } = await server.db.row(
    "select image from receipts where review_id = $1",
    [body.id],
  );
  const { exif, width, height } = await sharp(image).metadata();
  assert.deepEqual([exif, width, height], [undefined, 8, 20]);
});

test("of two reviews sent at once by one diner, one is taken", async () => {
  const [diner, venue] = [await server.signIn(), await server.addVenue()];
  const answers = await Promise.all([
    server.send(diner, venue),
    server.send(diner, venue),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 429]);
});

test("the wait ends after 30 of the venue's calendar days, and is per venue", async () => {
  server.clock.set("2027-01-10T23:30Z");
  const [{ user }, venue] = [await server.signIn(), await server.addVenue()];
  const at = (instant) => {
    server.clock.set(instant);
    return server.clientFor(user);
  };
  const standingOf = async (diner) =>
    (await diner.get(`/venues/${venue.id}/my-review`)).body;

  let diner = await at("2027-01-10T23:30Z");
  assert.deepEqual(await standingOf(diner), {
    review: null,
    nextReviewOn: null,
  });
  await server.send(diner, venue);

  diner = await at("2027-02-09T22:30Z");
  assert.equal((await standingOf(diner)).nextReviewOn, "2027-02-10");
  assert.match(
    (await server.send(diner, venue)).body.message,
    /again from 10 February/,
  );
  assert.equal((await server.send(diner, await server.addVenue())).status, 201);

  diner = await at("2027-02-09T23:00Z");
  assert.equal((await standingOf(diner)).nextReviewOn, null);
  assert.equal((await server.send(diner, venue)).status, 201);
});
