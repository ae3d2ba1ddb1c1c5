import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { showCard } from "../support/perks.js";
import {
  clearCamera,
  holdUpToCamera,
  launchWithCamera,
} from "./support/camera.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const { diner, staff } = TEST_LOGINS;

test.use({ launchOptions: launchWithCamera });
test.afterAll(clearCamera);

const button = (page, name) => page.getByRole("button", { name });
const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });
const codeOn = (phone) => phone.getByLabel("Your member QR code");

const openCard = async (phone, server) => {
  const account = await signIn(phone, server, diner.email);
  await phone.goto("/card");
  await expect(codeOn(phone)).toBeVisible();
  await expect(phone.getByText("perks enjoyed")).toBeVisible();
  return account;
};

const openScanner = async (till, server) => {
  await signIn(till, server, staff.email);
  await till.goto("/card");
  await button(till, "Scan cards").click();
};

test("a perk is redeemed from a dark card, and refused a second time that day", async ({
  page: phone,
  server,
  openDevice,
}) => {
  server.clock.set(new Date().setUTCHours(12));
  await phone.emulateMedia({ colorScheme: "dark" });
  await openCard(phone, server);
  await expect(phone.getByTestId("venue-card").first()).toBeVisible();
  await checkScreen(phone, "card");
  await holdUpToCamera(phone.getByTestId("member-card"));
  const firstCode = await codeOn(phone).innerHTML();

  const till = await openDevice({ permissions: ["camera"] });
  const decoders = [];
  till.on(
    "request",
    (request) =>
      request.url().endsWith(".wasm") &&
      decoders.push(new URL(request.url()).origin),
  );
  await till.addInitScript("delete window.BarcodeDetector");
  await openScanner(till, server);
  await expect(heading(till, diner.displayName)).toBeVisible();
  expect(decoders).toEqual([server.url]);
  await checkScreen(till, "scanner-offer");
  await button(till, "Confirm redemption").click();
  await expect(heading(till, "Redeemed")).toBeVisible();

  await expect.poll(() => codeOn(phone).innerHTML()).not.toBe(firstCode);
  await checkScreen(till, "scanner-redeemed");
  await phone.getByRole("tab", { name: "Perk history" }).click();
  await expect(button(phone, /10% off Casa Verde/)).toHaveCount(2);
  await checkScreen(phone, "card-history");

  await button(till, "1 redeemed today").click();
  await expect(till.getByText("1 at Casa Verde")).toBeVisible();
  await checkScreen(till, "redeemed-today");
  await expect(phone.getByRole("alert")).toBeHidden();
  await holdUpToCamera(phone.getByTestId("member-card"));
  await till.goBack();
  await expect(heading(till, "Limit reached today")).toBeVisible();
  await expect(button(till, "Confirm redemption")).toBeHidden();
  await checkScreen(till, "scanner-limit");
});

test("a code shown offline for three minutes is marked, and scans as expired", async ({
  page: phone,
  server,
  openDevice,
}) => {
  await phone.clock.install();
  await openCard(phone, server);
  await phone.context().setOffline(true);
  await phone.clock.fastForward("03:00");
  server.clock.advance({ minutes: 3 });
  await expect(phone.getByText("Connect to refresh")).toBeVisible();
  await checkScreen(phone, "card-offline");
  await holdUpToCamera(phone.getByTestId("member-card"));

  const till = await openDevice({ permissions: ["camera"] });
  await openScanner(till, server);
  await expect(heading(till, "Code expired")).toBeVisible();
  await checkScreen(till, "scanner-expired");
});

test("a till without a camera is told how to allow it, and can enter a code", async ({
  page: till,
  server,
}) => {
  const account = await signIn(till, server, diner.email);
  await till.context().clearPermissions();
  await openScanner(till, server);
  await expect(heading(till, "Scan a member's card")).toBeVisible();
  await checkScreen(till, "scanner-invitation");

  await till.context().grantPermissions([]);
  await button(till, "Turn on the camera").click();
  await expect(till.getByText(/site's settings/)).toBeVisible();

  await button(till, "Enter a code").click();
  await till
    .getByLabel("Card code")
    .fill(` ${(await showCard(account)).token} `);
  await checkScreen(till, "scanner-code");
  await till.getByLabel("Card code").press("Enter");
  await button(till, "Confirm redemption").click();
  await expect(heading(till, "Redeemed")).toBeVisible();
});
