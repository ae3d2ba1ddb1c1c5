import { randomUUID } from "node:crypto";
import { pageQuery } from "@morselway/rules/input";
import * as reports from "@morselway/rules/reports/schemas";
import { deskCounts } from "@morselway/rules/reviews/desk";
import * as reviews from "@morselway/rules/reviews/schemas";

/** Fits both as the diner's own review and as one on a venue's page. */
export const makeReview = (fields) => ({
  id: randomUUID(),
  userId: randomUUID(),
  venueId: "casa-verde",
  venueName: "Casa Verde",
  authorName: "Nora K.",
  mine: false,
  food: 5,
  service: 4,
  value: 3,
  text: "",
  tags: [],
  status: "pending",
  withModerators: false,
  takesBetterPhoto: false,
  rejectReason: null,
  hiddenReason: null,
  receiptDate: null,
  visitedIn: "2027-01",
  createdAt: "2027-01-11T12:00:00.000Z",
  ...fields,
});

const without = (rows, id) => rows.filter((row) => row.id !== id);

const addOwnReviews = ({ data, on }) => {
  data.ownReviews = [];
  data.nextReviewOn = null;
  const own = { response: reviews.ownReview };
  const find = ({ params }) =>
    data.ownReviews.find(({ id }) => id === params.id);

  on("GET /reviews", { response: reviews.ownReviewsPage }, () => ({
    reviews: data.ownReviews,
    next: null,
  }));
  on("GET /reviews/:id", own, find);
  on("GET /venues/:id/my-review", { response: reviews.reviewStanding }, () => ({
    review: data.ownReviews[0] ?? null,
    nextReviewOn: data.nextReviewOn,
  }));
  on("POST /reviews", own, ({ body }) => {
    const fields = body
      .getParts()
      .map(({ fieldName, string }) => [fieldName, string]);
    data.ownReviews.unshift(
      makeReview(reviews.reviewForm.parse(Object.fromEntries(fields))),
    );
    data.nextReviewOn = "2027-02-10";
    return data.ownReviews[0];
  });
  on("PUT /reviews/:id/receipt", own, (request) =>
    Object.assign(find(request), {
      status: "pending",
      takesBetterPhoto: false,
    }),
  );
  on("DELETE /reviews/:id", {}, ({ params }) => {
    data.ownReviews = without(data.ownReviews, params.id);
  });
};

const addModeration = ({ data, on }) => {
  data.blocks = [];
  data.reports = [];

  on("POST /reports", { body: reports.newReport }, () => {});
  on("GET /blocks", { response: reports.blockList }, () => ({
    blocks: data.blocks,
  }));
  on("POST /blocks", { body: reports.newBlock }, ({ body }) => {
    data.venueReviews = without(data.venueReviews, body.reviewId);
  });
  on("DELETE /blocks/:id", {}, ({ params }) => {
    data.blocks = without(data.blocks, params.id);
  });
  on("GET /editor/desk", { response: deskCounts }, () => ({
    receipts: data.heldReceipts?.length ?? 0,
    reports: data.reports.length,
  }));
  on("GET /editor/reports", { response: reports.reportsPage }, () => ({
    reports: data.reports,
    next: null,
  }));
  on(
    "POST /editor/reports/:id/decision",
    { body: reports.reportDecision },
    ({ params }) => {
      data.reports = without(data.reports, params.id);
    },
  );
};

export default (api) => {
  const { data, on } = api;
  data.venueReviews = [];
  data.averages = null;
  on(
    "GET /venues/:id/reviews",
    { query: pageQuery, response: reviews.venueReviewsPage },
    ({ query }) => {
      const rest = data.venueReviews.slice(Number(query.cursor ?? 0));
      return {
        reviews: rest.slice(0, query.limit),
        averages: data.averages,
        next:
          rest.length > query.limit
            ? String(data.venueReviews.indexOf(rest[query.limit]))
            : null,
      };
    },
  );
  addOwnReviews(api);
  addModeration(api);
};
