import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const OUTCOMES = `
  select name, reviews.status, reject_reason, receipt_names from receipts
  join reviews on reviews.id = review_id join venues on venues.id = venue_id order by name`;

test.use({ viewport: { width: 1280, height: 800 } });

test("an editor clears the receipt queue on a wide screen", async ({
  page,
  server,
}) => {
  const button = (name) => page.getByRole("button", { name, exact: true });
  const photo = page.getByRole("img", { name: "Photo of the receipt" });
  await signIn(page, server, TEST_LOGINS.editor.email);
  await page.goto("/editor/receipts");
  await expect(page.getByText("2 waiting, oldest first")).toBeVisible();
  await checkScreen(page, "receipt-queue");

  await button(/Bao House/).click();
  await expect(page.getByText(/41 days later/)).toBeVisible();
  await expect(photo).toHaveJSProperty("naturalWidth", 720);
  await checkScreen(page, "receipt-decision");

  const whole = await photo.boundingBox();
  await button("Zoom in").click();
  await page.mouse.move(whole.x + 200, whole.y + 400);
  await page.mouse.down();
  await page.mouse.move(whole.x + 200, whole.y + 100, { steps: 10 });
  await page.mouse.up();
  await expect(async () => {
    const zoomed = await photo.boundingBox();
    expect(zoomed.width).toBeCloseTo(whole.width * 2, 0);
    expect(zoomed.y).toBeLessThan(whole.y - 200);
  }).toPass();

  await button("Reject").click();
  await expect(page.getByRole("radio", { name: "Too old" })).toBeChecked();
  await checkScreen(page, "receipt-rejection");
  await button("Reject review").click();

  await expect(page.getByText("Review of Bao House rejected.")).toBeVisible();
  await page.getByRole("switch", { name: "Save the printed name" }).check();
  await checkScreen(page, "receipt-printed-name");
  await button("Verify").click();

  await expect(page.getByText("No receipts are waiting")).toBeVisible();
  await checkScreen(page, "receipt-queue-empty");
  expect(await server.db.rows(OUTCOMES)).toMatchObject([
    {
      name: "Bao House",
      status: "rejected",
      rejectReason: "The receipt is more than 30 days old.",
    },
    {
      name: "Forno Blu",
      status: "verified",
      receiptNames: ["Quayside Ovens Ltd"],
    },
  ]);
});

test("the receipt maker gives a newcomer a receipt from any venue", async ({
  page,
  server,
}) => {
  await page.goto(`${server.standIns.address}/receipts`);
  await page.getByLabel("Venue").fill("salt");
  await page.keyboard.press("Enter");
  await page.waitForURL(/name=salt/);
  await page.getByLabel("Date").fill("2027-04-08");
  await checkScreen(page, "receipt-maker");

  const download = page.waitForEvent("download");
  await page
    .getByRole("button", { name: "Get a receipt from The Salt Loft" })
    .click();
  expect((await download).suggestedFilename()).toBe("receipt-2027-04-08.jpg");
});
