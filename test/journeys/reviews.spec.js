import { addDays, wallClock } from "@morselway/rules/venues/clock";
import { readVenue } from "@morselway/server/venues/read";
import { drawReceipt } from "../../dev/receipts/drawReceipt.js";
import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { addReview } from "../support/reviews.js";
import { addVenue } from "../support/venues.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const WHILE_READING = { timeout: 90_000 };

const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

const chooseReceipt = async (page, venue, daysOld) => {
  const date = addDays(wallClock(venue, new Date()).date, -daysOld);
  const buffer = await drawReceipt({ venue, date });
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    press(page, "Choose photo"),
  ]);
  await chooser.setFiles({
    name: "receipt.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
  await expect(page.getByRole("button", { name: "Retake" })).toBeVisible();
};

const giveStars = async (page, stars) => {
  for (const [aspect, count] of Object.entries(stars)) {
    await page.getByRole("radio", { name: `${aspect}: ${count} star` }).click();
  }
};

test("a third verified review makes the rating appear, as the mean of the three", async ({
  page,
  server,
}) => {
  const venue = await addVenue(server, {
    name: "Mira Meze House",
    address: "12 Harbour Street",
  });
  await addReview(server, venue, { stars: [5, 5, 5] });
  await addReview(server, venue, { stars: [4, 4, 3] });
  await signIn(page, server, TEST_LOGINS.diner.email);
  await page.goto(`/places/${venue.id}`);
  await expect(shown(page, "Not enough verified reviews")).toBeVisible();

  await press(page, "Review");
  await expect(shown(page, "Show that you ate here")).toBeVisible();
  await checkScreen(page, "write-review");
  await chooseReceipt(page, venue, 2);
  await giveStars(page, { Food: 5, Service: 4, Value: 3 });
  await page
    .getByLabel("Your review (optional)")
    .fill("The aubergine is worth the queue.");
  await checkScreen(page, "write-review-filled");

  // A browser forgets the photo on a reload, but the stars and words stay.
  await page.reload();
  await press(page, "Send review");
  await expect(shown(page, /Add it again/).first()).toBeVisible();
  await chooseReceipt(page, venue, 2);
  await press(page, "Send review");
  await expect(shown(page, "Verified")).toBeVisible(WHILE_READING);
  await checkScreen(page, "review-verified");

  await press(page, "Done");
  await expect(
    shown(page, "3 receipt-verified reviews").locator(".."),
  ).toContainText("4.2");
  await expect(page.getByTestId("review").first()).toContainText(
    "The aubergine is worth the queue.",
  );
});

test("a receipt from 40 days ago goes to the moderators, and the rating stays", async ({
  page,
  server,
}) => {
  const venue = await readVenue(
    server.context,
    await server.venueId("Casa Verde"),
  );
  const editor = await server.signIn({ role: "editor" });
  await signIn(page, server, TEST_LOGINS.diner.email);
  await page.goto(`/places/${encodeURIComponent(venue.id)}`);
  await press(page, "Review");
  await chooseReceipt(page, venue, 40);
  await giveStars(page, { Food: 1, Service: 1, Value: 1 });
  await press(page, "Send review");
  await expect(shown(page, /A moderator will look/)).toBeVisible(WHILE_READING);

  await press(page, "Done");
  await page.reload();
  await expect(shown(page, "Pending verification")).toBeVisible();
  await expect(
    shown(page, "18 receipt-verified reviews").locator(".."),
  ).toContainText(venue.appRating.toFixed(1));
  const held = (await editor.get("/editor/receipts")).body.receipts.at(-1);
  expect(held).toMatchObject({
    venue: { id: venue.id },
    holds: [{ id: "too_old" }],
  });

  await page.goto("/reviews");
  await expect(shown(page, "Pending verification")).toBeVisible();
  await editor.post(`/editor/receipts/${held.id}/decision`, {
    action: "reject",
    reason: "This receipt is too old.",
  });
  await expect(shown(page, "This receipt is too old.")).toBeVisible(
    WHILE_READING,
  );
  await checkScreen(page, "my-reviews");

  await press(page, "Send a better photo");
  await chooseReceipt(page, venue, 1);
  await checkScreen(page, "better-photo");
  await press(page, "Send photo");
  await expect(shown(page, "Verified")).toBeVisible(WHILE_READING);
});

test("a reported review is hidden by an editor, and a blocked author can be unblocked", async ({
  page,
  server,
}) => {
  const venuePage = `/places/${encodeURIComponent(await server.venueId("Casa Verde"))}`;
  const flags = page.getByRole("button", { name: /^Report or block/ });
  await signIn(page, server, TEST_LOGINS.editor.email);
  await page.goto(venuePage);
  await flags.nth(1).scrollIntoViewIfNeeded();
  await checkScreen(page, "venue-reviews");

  await flags.first().click();
  await page.getByRole("radio", { name: "Untrue or misleading" }).click();
  await checkScreen(page, "report-sheet");
  await press(page, "Send report");
  await flags.nth(1).click();
  await press(page, /^Block /);
  await expect(shown(page, / is blocked\.$/)).toBeVisible();

  await page.goto("/blocked");
  await expect(shown(page, "Unblock")).toBeVisible();
  await checkScreen(page, "blocked-authors");
  await press(page, /^Unblock /);
  await expect(shown(page, "Nobody is blocked")).toBeVisible();

  await page.goto("/editor");
  await expect(page.getByRole("button", { name: /^Reports/ })).toContainText(
    "2 waiting",
  );
  await checkScreen(page, "desk");
  await press(page, /^Reports/);
  await expect(page.getByTestId("report")).toHaveCount(2);
  await checkScreen(page, "reports");
  await press(
    page.getByTestId("report").filter({ hasText: "Casa Verde" }),
    "Hide",
  );
  await page.getByLabel("Reason").fill("It describes another place.");
  await checkScreen(page, "report-decision");
  await press(page, "Hide review");
  await expect(page.getByTestId("report")).toHaveCount(1);

  await page.goto(venuePage);
  await expect(shown(page, "17 receipt-verified reviews")).toBeVisible();
});
