import assert from "node:assert/strict";
import {
  addMember,
  showCard,
  signInAsStaff,
} from "../../../test/support/perks.js";
import { addReview } from "../../../test/support/reviews.js";
import { addRoute, addVenuesAlong } from "../../../test/support/routes.js";
import { CENTRE } from "../../../test/support/venues.js";
import { grantEditor } from "../../src/accounts/users.js";
import { linkIdentity } from "../../src/auth/providers/identities.js";
import { addStaff } from "../../src/perks/staff.js";

const ok = async (answering) => {
  const { status, body } = await answering;
  assert.ok(status < 300, body.message);
  return body;
};

const withAccount = async (server, client, words) => {
  const [venue] = await addVenuesAlong(server, [0]);
  await linkIdentity(server.context, "google", {
    subject: words,
    verifiedEmail: client.user.email,
  });
  await ok(server.guest.post("/auth/magic-link", { email: client.user.email }));
  await ok(client.post("/me/email-code", { email: "next@example.com" }));
  await ok(client.put("/preferences", { tags: ["vegan"] }));
  await ok(client.put(`/favourites/${venue.id}`));
  await ok(client.post("/assistant/questions", { text: words, ...CENTRE }));
};

const withRoutes = async (server, client, words) => {
  const venues = await addVenuesAlong(server, [100, 600]);
  const { id } = await addRoute(client, venues, {
    title: words,
    visibility: "community",
  });
  await ok(client.put(`/routes/${id}/progress/${venues[0].id}`));
};

const withPerks = async (server, client, words) => {
  const business = await addMember(server);
  const staff = await signInAsStaff(server, business);
  await ok(
    client.put("/alerts/subscription", {
      memberAlerts: true,
      pushEndpoint: words,
    }),
  );
  await ok(staff.post("/redemptions", await showCard(client)));
  await addStaff(server.context, business.id, client.user.email);
  await ok(client.post("/redemptions", await showCard(await server.signIn())));
};

const withModeration = async (server, client) => {
  await grantEditor(server.context, client.user.email);
  const held = await server.review(await server.addVenue(), {
    bill: ["Smudged"],
  });
  await ok(
    client.post(`/editor/receipts/${held.receiptId}/decision`, {
      action: "verify",
    }),
  );
  await ok(
    (await server.signIn()).post("/reports", {
      reviewId: held.id,
      reason: "spam",
    }),
  );
  const [report] = (await ok(client.get("/editor/reports"))).reports;
  await ok(
    client.post(`/editor/reports/${report.id}/decision`, { action: "dismiss" }),
  );
};

const withReviews = async (server, client, words) => {
  const [venue, other] = [await server.addVenue(), await server.signIn()];
  const own = await server.review(venue, { author: client, text: words });
  const theirs = await addReview(server, venue, { author: other });
  await ok(
    client.post("/reports", {
      reviewId: theirs.id,
      reason: "spam",
      note: words,
    }),
  );
  await ok(client.post("/blocks", { reviewId: theirs.id }));
  await ok(other.post("/blocks", { reviewId: own.id }));
  // This one's receipt is left waiting for its job.
  await ok(server.send(client, await server.addVenue(), { text: words }));
};

/** Leaves the client's data everywhere, with `words` in whatever can be typed. */
export const tryEveryFeature = async (server, client, words) => {
  for (const visit of [
    withAccount,
    withRoutes,
    withPerks,
    withModeration,
    withReviews,
  ]) {
    await visit(server, client, words);
  }
};
