import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { multipart, startReviewServer } from "../../../test/support/reviews.js";

let server;
before(async () => (server = await startReviewServer()));
after(() => server.close());

const VERIFY = { action: "verify" };
const REJECT = { action: "reject", reason: "The date is cut off." };

const heldReview = (venue, author) =>
  server.review(venue, {
    author,
    bill: server.billFrom(venue, { daysOld: 40 }),
  });

const sendBetterPhoto = async (author, review, bill) =>
  author.put(
    `/reviews/${review.id}/receipt`,
    multipart({ receipt: await server.photoOf(bill) }),
  );

test("the queue runs oldest first, with what was read and why it was held", async () => {
  const [editor, venue] = [
    await server.signIn({ role: "editor" }),
    await server.addVenue(),
  ];
  const held = [
    await heldReview(venue),
    await heldReview(venue),
    await heldReview(venue),
  ];
  await server.review(venue);

  const { body: first } = await editor.get("/editor/receipts", { limit: 2 });
  const { body: last } = await editor.get("/editor/receipts", {
    cursor: first.next,
  });
  assert.deepEqual(
    [...first.receipts, ...last.receipts].map(({ review }) => review.id),
    held.map(({ id }) => id),
  );
  const [{ holds, lines, receiptPath }] = first.receipts;
  assert.match(holds[0].text, /more than 30 days/);
  assert.equal(lines[0], venue.name);
  assert.equal(
    (await editor.get(receiptPath)).headers["content-type"],
    "image/jpeg",
  );
  assert.deepEqual((await editor.get("/editor/desk")).body, {
    receipts: 3,
    reports: 0,
  });
});

test("of two decisions at once the first wins, and is recorded", async () => {
  const review = await heldReview(await server.addVenue());
  const answers = await Promise.all([
    server.decide(review, VERIFY),
    server.decide(review, REJECT),
  ]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(
    await server.db.rows(
      "select action, role from review_decisions join users on id = editor_id where review_id = $1",
      [review.id],
    ),
    [
      {
        action: answers[0].status === 200 ? "verify" : "reject",
        role: "editor",
      },
    ],
  );
});

test("an editor can't decide their own review", async () => {
  const editor = await server.signIn({ role: "editor" });
  const { receiptId } = await heldReview(await server.addVenue(), editor);
  assert.equal(
    (await editor.post(`/editor/receipts/${receiptId}/decision`, VERIFY))
      .status,
    403,
  );
});

test("a saved name or tax number lets the venue's next receipt pass by itself", async () => {
  const venue = await server.addVenue();
  const printing = (...header) => ({
    bill: [...header, ...server.billFrom(venue).slice(1)],
  });
  const lessons = [
    [
      ["Hafenblick Gastronomie GmbH"],
      { receiptName: "Hafenblick Gastronomie GmbH" },
    ],
    [["Till 2", "USt-IdNr. DE811907980"], { taxNumber: "DE811907980" }],
  ];

  for (const [header, lesson] of lessons) {
    const held = await server.review(venue, printing(...header));
    assert.equal(
      (await server.decide(held, { ...VERIFY, ...lesson })).status,
      200,
    );
  }
  for (const [header] of lessons) {
    assert.equal(
      (await server.review(venue, printing(...header))).status,
      "verified",
    );
  }
});

test("an editor is stopped when a copy was verified while the receipt waited", async () => {
  const venue = await server.addVenue();
  const bill = server.billFrom(venue).slice(1);
  const [first, copy] = [
    await server.review(venue, { bill }),
    await server.review(venue, { bill }),
  ];
  await server.decide(first, VERIFY);

  assert.equal((await server.decide(copy, VERIFY)).body.code, "used_since");
  const { body } = await server.decide(copy, REJECT);
  assert.equal(body.holds.at(-1).id, "already_used");
});

test("a rejection needs a reason, which the author reads before sending a better photo", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  const review = await heldReview(venue, author);
  const bill = server.billFrom(venue);
  assert.equal((await sendBetterPhoto(author, review, bill)).status, 409);
  assert.equal(
    (await server.decide(review, { ...REJECT, reason: " " })).status,
    400,
  );

  await server.decide(review, REJECT);
  const { status, rejectReason } = await server.outcomeOf(author, review);
  assert.deepEqual([status, rejectReason], ["rejected", REJECT.reason]);
  assert.equal((await server.send(author, venue)).status, 429);

  const { body } = await sendBetterPhoto(author, review, bill);
  assert.deepEqual([body.status, body.rejectReason], ["pending", null]);
  assert.equal((await server.outcomeOf(author, review)).status, "verified");
  assert.equal((await server.decide(review, REJECT)).status, 404);
});

test("a better photo doesn't overrule a moderator who doubted the author", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  const bill = server.billFrom(venue);
  await server.review(venue, { bill });
  const review = await server.review(venue, { author, bill });
  await server.decide(review, REJECT);

  await sendBetterPhoto(author, review, server.billFrom(venue));
  assert.deepEqual((await server.outcomeOf(author, review)).holds, [
    "doubted_before",
  ]);
});

test("once a new review may be written, the rejected one takes no photo", async () => {
  const [author, venue] = [await server.signIn(), await server.addVenue()];
  const review = await heldReview(venue, author);
  await server.decide(review, REJECT);

  server.clock.advance({ days: 31 });
  const answer = await sendBetterPhoto(
    await server.clientFor(author.user),
    review,
    server.billFrom(venue),
  );
  assert.equal(answer.status, 409);
});

test("a tax number too short ever to match a receipt isn't saved", async () => {
  const held = await server.review(await server.addVenue(), {
    bill: ["Smudged"],
  });
  const { status, body } = await server.decide(held, {
    action: "verify",
    taxNumber: "DE 123456",
  });
  assert.deepEqual(
    [status, body.message],
    [400, "A tax number has at least 7 digits."],
  );
});
