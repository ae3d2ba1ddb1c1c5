import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { readMail } from "../support/mail.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn, signInByCode } from "./support/signIn.js";

const { email } = TEST_LOGINS.diner;

const tap = (page, name) => page.getByRole("button", { name }).click();

test("a favourite added offline syncs, and appears on a second device", async ({
  page,
  context,
  server,
  openDevice,
}) => {
  await signIn(page, server, email);
  await page.goto(`/places/${await server.venueId("Casa Verde")}`);
  await expect(page.getByRole("heading", { name: "Casa Verde" })).toBeVisible();

  await context.setOffline(true);
  await tap(page, "Add Casa Verde to favourites");
  await tap(page, /^Back$/);
  await tap(page, /^Favourites$/);
  await expect(page.getByText("Not synced yet")).toBeVisible();
  await checkScreen(page, "favourites-offline");

  const tablet = await openDevice();
  await tablet.goto("/favourites");
  await tap(tablet, "Sign in");
  await signInByCode(tablet, server, email);
  await expect(tablet.getByText("No favourites yet")).toBeVisible();
  await checkScreen(tablet, "favourites-empty");

  await context.setOffline(false);
  await expect(page.getByText("Not synced yet")).toBeHidden();
  await tablet.reload();
  await expect(
    tablet.getByRole("button", { name: "Remove Casa Verde from favourites" }),
  ).toBeVisible();
});

test("favourites and viewed venues read after a cold start while the server never answers", async ({
  page,
  server,
}) => {
  const diner = await signIn(page, server, email);
  await diner.put(`/favourites/${await server.venueId("Casa Verde")}`);
  const viewed = `/places/${await server.venueId("Bao House")}`;
  const readBoth = async () => {
    await page.goto("/favourites");
    await expect(
      page.getByRole("button", { name: "Remove Casa Verde from favourites" }),
    ).toBeVisible();
    await page.goto(viewed);
    await expect(
      page.getByRole("heading", { name: "Bao House" }),
    ).toBeVisible();
  };

  await readBoth();
  await page.route("**/api/**", () => {});
  await readBoth();
  await expect(page.getByRole("status").getByText(/offline/)).toBeVisible();
});

test("a diner sets preferences, moves to a new address and deletes the account", async ({
  page,
  server,
}) => {
  const diner = await signIn(page, server, email);
  await page.goto("/profile");
  await tap(page, /^Preferences/);
  await page.getByRole("checkbox", { name: "Vegan" }).click();
  await page.getByRole("checkbox", { name: "Thai" }).click();
  await page.getByRole("radio", { name: "Price level 2" }).click();
  await tap(page, "Wider");
  await expect
    .poll(async () => (await diner.get("/preferences")).body)
    .toEqual({ tags: ["vegan"], cuisines: ["thai"], budget: 2, radiusKm: 2.5 });
  await checkScreen(page, "preferences");
  await tap(page, /^Back$/);
  await checkScreen(page, "profile");

  await tap(page, /^Settings/);
  for (const about of ["Your data", "Credits"]) {
    await tap(page, about);
    await checkScreen(page, about);
    await tap(page, /^Back$/);
  }
  await tap(page, "Contact e-mail");
  await page.getByLabel("New e-mail address").fill("dana@example.com");
  await tap(page, "E-mail me a code");
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await page.keyboard.type(
    readMail(server.standIns.mailbox.mails, "dana@example.com").code,
  );
  await expect(
    page.getByRole("button", { name: "Contact e-mail dana@example.com" }),
  ).toBeVisible();
  await checkScreen(page, "settings");

  await tap(page, "Delete account");
  await checkScreen(page, "delete-account");
  await tap(page, "Delete for good");
  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  await checkScreen(page, "profile-guest");
  expect((await diner.get("/me")).status).toBe(401);
  expect(await page.evaluate("JSON.stringify(localStorage)")).not.toMatch(
    new RegExp(`${diner.user.id}|dana@|thai`),
  );
});
