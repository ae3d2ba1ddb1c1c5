import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { startIdentityServer } from "../support/identityServer.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { askForMail } from "./support/signIn.js";

const button = (page, name) => page.getByRole("button", { name });

const heartAsGuest = async (page, server) => {
  await page.goto(`/places/${await server.venueId("Casa Verde")}`);
  await button(page, "Add Casa Verde to favourites").click();
  await expect(page.getByText("Sign in to keep Casa Verde")).toBeVisible();
};

const favouritesOf = (server, email) =>
  server.db.rows(
    `select name from favourites join venues on venues.id = venue_id
     where user_id = (select id from users where email = $1)`,
    [email],
  );

test("a guest taps a heart, signs in, and the venue is a favourite", async ({
  page,
  server,
}) => {
  const email = "nora@example.com";
  await heartAsGuest(page, server);
  const { code } = await askForMail(page, server, email);
  await page
    .getByLabel("6-digit code")
    .fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await checkScreen(page, "sign-in-code");

  await page.getByLabel("6-digit code").fill(code);
  await page.getByLabel("Display name").fill("Nora K.");
  await checkScreen(page, "sign-in-name");
  await page.getByLabel("Display name").press("Enter");

  await expect(button(page, "Remove Casa Verde from favourites")).toBeVisible();
  await expect
    .poll(() => favouritesOf(server, email))
    .toEqual([{ name: "Casa Verde" }]);
});

test("the link outlives a mail scanner and a closed app, and works once", async ({
  page,
  context,
  server,
  openDevice,
}) => {
  const { email } = TEST_LOGINS.diner;
  await heartAsGuest(page, server);
  const { url } = await askForMail(page, server, email);
  await page.close();

  const follow = async (tab) => {
    await tab.goto(url);
    await tab.getByRole("link", { name: "Continue in this browser" }).click();
    await expect(tab.getByText(`signs you in as ${email}`)).toBeVisible();
    return tab;
  };
  const scanner = await follow(await follow(await openDevice()));
  const own = await follow(await context.newPage());
  await checkScreen(own, "sign-in-link");
  await button(own, "Yes, sign me in").click();
  await expect(own).toHaveURL(/\/places\//);
  await expect(button(own, "Remove Casa Verde from favourites")).toBeVisible();

  await button(scanner, "Yes, sign me in").click();
  await expect(
    scanner.getByText("That link has expired or is used up."),
  ).toBeVisible();
  await expect(scanner.getByLabel("E-mail address")).toBeVisible();
  await scanner.goto(url);
  await checkScreen(scanner, "sign-in-link-page");
});

test("the first tab follows a sign-in and a sign-out made in a second", async ({
  page,
  context,
  server,
}) => {
  await heartAsGuest(page, server);
  const { url } = await askForMail(page, server, TEST_LOGINS.diner.email);
  const second = await context.newPage();
  await second.goto(url);
  await second.getByRole("link", { name: "Continue in this browser" }).click();
  await button(second, "Yes, sign me in").click();
  await expect(button(page, "Remove Casa Verde from favourites")).toBeVisible();
  await expect
    .poll(() => favouritesOf(server, TEST_LOGINS.diner.email))
    .toHaveLength(1);

  await second.goto("/settings");
  await button(second, "Sign out").click();
  await button(second, "Yes, sign out").click();
  await expect(button(page, "Add Casa Verde to favourites")).toBeVisible();
});

const withProviders = test.extend({
  serverOptions: async ({ serverOptions }, provide) => {
    const identity = await startIdentityServer();
    identity.signInAs({
      sub: "dana",
      email: TEST_LOGINS.diner.email,
      email_verified: true,
      hd: "morselway.test",
    });
    await provide({ ...serverOptions, services: identity.services });
    await identity.close();
  },
});

withProviders("Google signs in through a popup", async ({ page, server }) => {
  await heartAsGuest(page, server);
  await expect(button(page, "Continue with Apple")).toBeEnabled();
  await checkScreen(page, "sign-in");
  await button(page, "Continue with Google").click();
  await expect(button(page, "Remove Casa Verde from favourites")).toBeVisible();
  await expect
    .poll(() => favouritesOf(server, TEST_LOGINS.diner.email))
    .toEqual([{ name: "Casa Verde" }]);
});
