import { wallClock } from "@morselway/rules/venues/clock";
import { Refusal } from "../errors.js";
import { cleanReceiptImage } from "../receipts/image.js";
import { readVenue } from "../venues/read.js";
import { readOwnReview } from "./ownReviews.js";
import { queueVerification } from "./verification/queue.js";
import { startWait } from "./waits.js";

const attachReceipt = async (tx, reviewId, image, submittedAt) => {
  const { id } = await tx.row(
    "insert into receipts (review_id, image, submitted_at) values ($1, $2, $3) returning id",
    [reviewId, image, submittedAt],
  );
  await queueVerification(tx, id);
};

export const submitReview = async (context, user, form) => {
  const { venueId, food, service, value, text, tags, receipt } = form;
  const submittedAt = context.now();
  const venue = await readVenue(context, venueId);
  const today = wallClock(venue, submittedAt).date;
  const image = await cleanReceiptImage(receipt);

  return context.db.transaction(async (tx) => {
    await startWait(tx, user, venue, today);
    const { id } = await tx.row(
      `insert into reviews (venue_id, user_id, food, service, value, text, tags, submitted_on, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id`,
      [
        venue.id,
        user.id,
        food,
        service,
        value,
        text,
        [...new Set(tags)],
        today,
        submittedAt,
      ],
    );
    await attachReceipt(tx, id, image, submittedAt);
    return readOwnReview({ ...context, db: tx }, user, id);
  });
};

const takesNoPhoto = () =>
  new Refusal(
    409,
    "takes_no_photo",
    "Only a recent, rejected review can be given another photo.",
  );

export const replaceReceipt = async (context, user, reviewId, receipt) => {
  const submittedAt = context.now();
  const review = await readOwnReview(context, user, reviewId);
  if (!review.takesBetterPhoto) throw takesNoPhoto();
  const venue = await readVenue(context, review.venueId);
  const image = await cleanReceiptImage(receipt);

  return context.db.transaction(async (tx) => {
    const reopened = await tx.run(
      `update reviews set status = 'pending', reject_reason = null, receipt_date = null, submitted_on = $2
       where id = $1 and status = 'rejected'`,
      [reviewId, wallClock(venue, submittedAt).date],
    );
    if (!reopened) throw takesNoPhoto();
    // A new id, so that no decision on the old photo can land on this one.
    await tx.run("delete from receipts where review_id = $1", [reviewId]);
    await attachReceipt(tx, reviewId, image, submittedAt);
    return readOwnReview({ ...context, db: tx }, user, reviewId);
  });
};
