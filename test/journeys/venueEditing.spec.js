import { appPaths } from "@morselway/rules/links";
import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { TOWN } from "../../dev/town/town.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

test("an editor closes one venue and adds another, and diners see both changes", async ({
  page,
  server,
}) => {
  const button = (name) => page.getByRole("button", { name });
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  const search = page.getByRole("searchbox", {
    name: "Find a venue to correct",
  });
  const inDiscover = async (q) =>
    (await server.guest.get("/venues", { ...TOWN.centre, q })).body.venues;

  await signIn(page, server, TEST_LOGINS.editor.email);
  await page.goto("/editor/venues");
  await search.fill("casa verde");
  await button(/Casa Verde/).click();
  await expect(field("Monday")).toHaveValue("12:00-23:00");
  await page.getByRole("radio", { name: "Closed for good" }).click();
  await checkScreen(page, "venue-form");
  await field("Tax number").fill("GB123456789");
  await button("Save changes").click();
  await expect(button(/Casa Verde/)).toContainText("Closed");
  await checkScreen(page, "venue-search");
  expect(await inDiscover("casa verde")).toEqual([]);

  await search.fill("Quince & Quail");
  await button("Add it").click();
  await field("Name").fill("Quince & Quail");
  await button("Use where I am").click();
  await expect(field("Position")).not.toBeEmpty();
  await field("Address").fill("4 Quay Street");
  await checkScreen(page, "venue-form-position");
  await page.getByRole("radio", { name: "Price level 3 of 4" }).click();
  await page.getByRole("checkbox", { name: "With a view" }).click();
  await field("Monday").fill("9-5");
  await button("Add venue").click();
  await expect(
    page.getByText(/^Give hours on the 24-hour clock/),
  ).toBeVisible();
  await checkScreen(page, "venue-form-errors");
  await field("Monday").fill("all day");
  await button("Copy to every day").click();
  await button("Add venue").click();
  await expect(button(/Quince & Quail/)).toBeVisible();

  const [added] = await inDiscover("quince quail");
  expect(added.priceLevel).toBe(3);
  await page.goto(appPaths.venue(added.id));
  await expect(
    page.getByRole("heading", { name: "Quince & Quail" }),
  ).toBeVisible();
  await expect(
    page.getByText("With a view").filter({ visible: true }),
  ).toBeVisible();
});
