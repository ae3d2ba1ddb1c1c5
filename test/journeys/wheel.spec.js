import { WHEEL_SIZE } from "@morselway/rules/wheel";
import { TOWN } from "../../dev/town/town.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const openWheelOf = async (page, server, count) => {
  const diner = await signIn(page, server, "undecided@example.com");
  const { venues } = (
    await diner.get("/venues", { ...TOWN.centre, limit: count })
  ).body;
  for (const { id } of venues)
    await diner.put(`/favourites/${encodeURIComponent(id)}`);
  await page.goto("/");
  await page.getByRole("button", { name: "Spin the wheel" }).click();
  await page.getByRole("tab", { name: "Favourites" }).click();
};

// By what is drawn, not by the app's own sums: the name closest to the pointer when the rest fade.
const nameAtPointerOnceStopped = () => {
  if (!document.querySelector('[data-testid=wheel-disc] [fill-opacity="0.35"]'))
    return null;
  const centreOf = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const disc = document.querySelector("[data-testid=wheel-disc]");
  const bearingOf = (element) =>
    Math.atan2(
      centreOf(element).x - centreOf(disc).x,
      centreOf(disc).y - centreOf(element).y,
    );
  const pointer = bearingOf(
    document.querySelector("[data-testid=wheel-pointer]"),
  );
  const offPointer = (name) => Math.abs(bearingOf(name) - pointer);
  return [...disc.querySelectorAll("[dir=auto]")].sort(
    (a, b) => offPointer(a) - offPointer(b),
  )[0].textContent;
};

const spinAndExpectPointedVenue = async (page, count) => {
  await expect(
    page.getByRole("img", { name: `A wheel of ${count} places` }),
  ).toBeVisible();
  const [stopped] = await Promise.all([
    page.waitForFunction(nameAtPointerOnceStopped),
    page.getByRole("button", { name: "Spin", exact: true }).click(),
  ]);
  const name = await stopped.jsonValue();
  await expect(page.getByRole("alert")).toContainText(
    `The wheel picked ${name}`,
  );
  await expect(page).toHaveURL(/\/places\//);
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
};

test("check 10: a spin of four chooses one, and its page opens", async ({
  page,
  server,
}) => {
  await openWheelOf(page, server, 4);
  await checkScreen(page, "wheel");
  await spinAndExpectPointedVenue(page, 4);
});

test("with reduced motion, pointer and result agree for every size", async ({
  page,
  server,
}) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openWheelOf(page, server, WHEEL_SIZE.max);
  await checkScreen(page, "wheel-full");
  for (let count = WHEEL_SIZE.max; count >= WHEEL_SIZE.min; count -= 1) {
    await spinAndExpectPointedVenue(page, count);
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page).toHaveURL(/\/wheel/);
    await page
      .getByRole("button", { name: /^Remove / })
      .first()
      .click();
  }
  await expect(page.getByText("Add more options")).toBeVisible();
  await checkScreen(page, "wheel-too-few");
  await page.getByRole("button", { name: "Add a place" }).click();
  await checkScreen(page, "wheel-add");
});
