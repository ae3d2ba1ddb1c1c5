import { TOWN } from "../../dev/town/town.js";
import { checkScreen, expect, test } from "./support/fixtures.js";

const cardsOn = (page) => page.getByTestId("venue-card");

const metersIn = (cardText) => {
  const [, amount, unit] = / · ([\d.]+) (k?m) · /.exec(cardText);
  return amount * (unit === "km" ? 1000 : 1);
};

const namesWhere = async (server, query) => {
  const { body } = await server.guest.get("/venues", {
    ...TOWN.centre,
    limit: 100,
    ...query,
  });
  return body.venues.map(({ name }) => name);
};

test.describe("a fresh install", () => {
  test.use({ isOnboarded: false });

  test("with location allowed lists venues within 2 km, nearest first, with outside ratings", async ({
    page,
  }) => {
    await page.goto("/");
    await expect(page.getByText("Good food, close by")).toBeVisible();
    await checkScreen(page, "onboarding");
    await page.getByRole("button", { name: "Use my location" }).click();
    await page.getByRole("button", { name: "Continue" }).click();
    await checkScreen(page, "onboarding-sign-in");
    await page.getByRole("button", { name: "Skip" }).click();

    await expect(page.getByText("Near you · 2 km")).toBeVisible();
    await expect(cardsOn(page).nth(9)).toBeAttached();
    const cards = await cardsOn(page).allTextContents();
    const distances = cards.map(metersIn);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(distances.at(-1)).toBeLessThanOrEqual(2000);
    for (const card of cards)
      expect(card).toMatch(/\d\.\d · [\d,]+ on Demo Maps|No outside rating/);
    expect(
      cards.filter((card) => card.includes("Demo Maps")).length,
    ).toBeGreaterThan(8);
    await checkScreen(page, "discover");
  });

  test("with location denied centres on a district, and puts preferences first", async ({
    page,
    context,
  }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.goto("/");
    await page.getByRole("button", { name: "Use my location" }).click();
    await expect(page.getByText("Location is off for Morselway")).toBeVisible();
    await checkScreen(page, "onboarding-denied");
    await page.getByRole("searchbox").fill("OLD harb");
    await page.getByRole("button", { name: /Old Harbour/ }).click();
    await page.getByRole("checkbox", { name: "Vegan" }).click();
    await checkScreen(page, "onboarding-preferences");
    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("button", { name: "Skip" }).click();

    await page.reload();
    await expect(
      page.getByRole("button", { name: /Old Harbour, within 2 km/ }),
    ).toBeVisible();
    await expect(page.getByText("Matches your preferences")).toBeVisible();
    await expect(cardsOn(page).first()).toContainText(/vegan/i);
  });
});

test("vegan and budget 2 show only venues with both", async ({
  page,
  server,
}) => {
  const vegan = await namesWhere(server, { tags: "vegan" });
  const moderate = await namesWhere(server, { budget: 2 });
  const both = vegan.filter((name) => moderate.includes(name));
  const [veganAtThree] = await namesWhere(server, { tags: "vegan", budget: 3 });
  const notVegan = moderate.find((name) => !vegan.includes(name));
  expect([both[0], veganAtThree, notVegan]).not.toContain(undefined);

  await page.goto("/");
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("checkbox", { name: "Vegan" }).click();
  await page.getByRole("checkbox", { name: "Price level 2" }).click();
  await checkScreen(page, "filters");
  await page
    .getByRole("button", { name: `Show ${both.length} places` })
    .click();

  await expect(cardsOn(page)).toHaveCount(both.length);
  await expect(cardsOn(page)).toContainText(both);
  for (const card of await cardsOn(page).allTextContents())
    expect(card).toMatch(/ · €€ · .*vegan/i);
});

test("the map clusters the whole result, and a pin leads to its venue", async ({
  page,
  server,
}) => {
  const { count } = (await server.guest.get("/venues/count", TOWN.centre)).body;
  await page.goto("/");
  await page.getByRole("button", { name: "Map", exact: true }).click();
  const map = page.getByRole("group", { name: "Map" });
  const pins = map.getByRole("button");
  const placesPinned = async () =>
    (await pins.allTextContents()).reduce(
      (total, text) => total + Number(text || 1),
      0,
    );
  await expect.poll(placesPinned).toBe(count);
  expect(await pins.count()).toBeLessThan(count / 2);
  await expect(map.locator(".leaflet-tile-loaded").first()).toBeVisible();
  await checkScreen(page, "map");

  await map
    .getByRole("button", { name: /^\d\d places/ })
    .first()
    .click();
  await expect.poll(placesPinned).toBeLessThan(count);

  await page.getByRole("searchbox").fill("casa verde");
  await expect(pins).toHaveCount(1);
  await map.getByRole("button", { name: "Casa Verde" }).click();
  await expect(cardsOn(page)).toContainText("Casa Verde");
  await checkScreen(page, "map-pin");
  await cardsOn(page).click();
  await expect(page.getByRole("heading", { name: "Casa Verde" })).toBeVisible();
});

test("a venue's page has its hours, ratings and credit, shares a link and hands off directions", async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await context.route("https://www.google.com/**", (route) =>
    route.fulfill({ body: "Maps" }),
  );
  const id = await server.venueId("Casa Verde");
  await page.goto(`/places/${id}`);

  await expect(page.getByText(/\d+ on Demo Maps/).last()).toBeVisible();
  await checkScreen(page, "venue");
  await page.getByRole("button", { name: /Today:/ }).click();
  await expect(page.getByText(/^Wednesday/)).toBeVisible();
  await expect(page.getByRole("link", { name: /OpenStreetMap/ })).toBeVisible();

  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/venue/${id}`,
  );

  const [maps] = await Promise.all([
    context.waitForEvent("page"),
    page.getByRole("button", { name: "Directions" }).click(),
  ]);
  await expect(maps).toHaveURL(/destination=51\.9\d+,-7\.1\d+/);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(cardsOn(page).first()).toBeVisible();
});

test("far from any data, a covered city is offered", async ({
  page,
  context,
}) => {
  await context.setGeolocation({ latitude: -33.9, longitude: 18.4 });
  await page.goto("/");
  await expect(page.getByRole("button", { name: TOWN.name })).toBeVisible();
  await checkScreen(page, "discover-far-away");
  await page.getByRole("button", { name: TOWN.name }).click();
  await expect(cardsOn(page).first()).toBeVisible();
});
