import {
  addReview,
  blankPhoto,
  multipart,
} from "../../../../test/support/reviews.js";
import { addVenue } from "../../../../test/support/venues.js";

const rejectedReview = async ({ server, diner }) => ({
  params: await addReview(server, await addVenue(server), {
    author: diner,
    status: "rejected",
  }),
});

const heldReceipt = async ({ server, diner }) => {
  const review = await addReview(server, await addVenue(server), {
    author: diner,
    status: "pending",
  });
  return {
    params: await server.db.row(
      "insert into receipts (review_id, image, submitted_at, holds) values ($1, '', $2, '{no_text}') returning id",
      [review.id, review.createdAt],
    ),
  };
};

export default {
  "GET /venues/:id/reviews": "everyone",
  "GET /venues/:id/my-review": "signedIn",
  "GET /reviews": "signedIn",
  "POST /reviews": "signedIn",
  "GET /reviews/:id": { allow: "owner", prepare: rejectedReview },
  "DELETE /reviews/:id": { allow: "owner", prepare: rejectedReview },
  "PUT /reviews/:id/receipt": {
    allow: "owner",
    prepare: async (callers) => ({
      ...(await rejectedReview(callers)),
      body: multipart({ receipt: await blankPhoto().toBuffer() }),
    }),
  },
  "GET /editor/desk": "editor",
  "GET /editor/receipts": "editor",
  "GET /editor/receipts/:id": { allow: "editor", prepare: heldReceipt },
  "GET /editor/receipts/:id/image": { allow: "editor", prepare: heldReceipt },
  "POST /editor/receipts/:id/decision": "editor",
};
