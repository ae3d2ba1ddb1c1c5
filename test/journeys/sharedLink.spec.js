import { readFile } from "node:fs/promises";
import { sharedPaths } from "@morselway/rules/links";
import { addRoute } from "../support/routes.js";
import { checkScreen, expect, test } from "./support/fixtures.js";

const TITLE = "<img src=x onerror=alert(1)>";

test("a friend opens a shared link signed out, with or without JavaScript", async ({
  page,
  server,
  openDevice,
}) => {
  const ids = await Promise.all(
    ["Lantern Coffee", "Casa Verde"].map(server.venueId),
  );
  const route = await addRoute(
    await server.signIn(),
    ids.map((id) => ({ id })),
    { title: TITLE, visibility: "link" },
  );
  const link = sharedPaths.route(route.shareSlug);

  const plain = await openDevice({ javaScriptEnabled: false });
  await plain.goto(link);
  await expect(plain.getByRole("heading", { name: TITLE })).toBeVisible();
  await plain.getByLabel("Start").fill("09:15");
  await plain.getByRole("button", { name: "Update" }).click();
  await expect(plain.getByText("09:15")).toBeVisible();
  await plain.getByText("Directions").click();
  await expect(plain.getByText(route.legs[0].steps[0].text)).toBeVisible();

  await page.goto(plain.url());
  await checkScreen(page, "shared-route");
  await page.getByRole("link", { name: "Casa Verde" }).click();
  await expect(
    page.getByRole("heading", { name: "Opening hours" }),
  ).toBeVisible();
  await checkScreen(page, "shared-venue");

  await page.goBack();
  await page.getByRole("link", { name: "Use the web app" }).click();
  await expect(page.getByTestId("timetable-stop")).toContainText([
    /09:15.*Lantern Coffee/,
    "Casa Verde",
  ]);
  await expect(page.getByRole("heading", { name: TITLE })).toBeVisible();

  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export as GPX" }).click();
  const fromServer = await page.request.get(`${link}/gpx`);
  expect(await readFile(await (await downloading).path(), "utf8")).toBe(
    await fromServer.text(),
  );
});
