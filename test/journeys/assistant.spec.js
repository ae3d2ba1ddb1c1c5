import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { completion, startModelServer } from "../support/modelServer.js";
import { checkScreen, expect, test as base } from "./support/fixtures.js";
import { signIn, signInByCode } from "./support/signIn.js";

const test = base.extend({
  // Playwright reads a fixture's needs from this pattern, even when there are none.
  // eslint-disable-next-line no-empty-pattern
  model: async ({}, provide) => {
    const model = await startModelServer();
    await provide(model);
    model.close();
  },
  serverOptions: ({ model }, provide) =>
    provide({ settings: model.settings, without: ["model"] }),
});

test("check 12: a suggestion outside the candidates is not displayed", async ({
  page,
  server,
  model,
}) => {
  await page.goto("/ask");
  await page.getByLabel("Your question").fill("Vegan sushi");
  await checkScreen(page, "ask-welcome");
  model.answerWith(() => completion('{"text": "Try', "length"));
  await page.keyboard.press("Enter");
  await signInByCode(page, server, TEST_LOGINS.diner.email);

  const retry = page.getByRole("button", {
    name: /couldn't answer just now.*Retry/,
  });
  await expect(retry).toBeVisible();
  await checkScreen(page, "ask-failed");

  let real;
  model.answerWith(({ candidates }) => {
    real = candidates.slice(0, 2);
    const suggestions = real.map(({ id }) => ({
      id,
      reason: "Fresh rolls, a short walk away.",
    }));
    return completion({
      text: "Go to Ghost Kitchen.",
      suggestions: [{ id: "ghost", reason: "Ghost maki." }, ...suggestions],
    });
  });
  await retry.click();
  const cards = page.getByTestId("venue-card");
  await expect(cards).toHaveCount(2);
  await expect(cards).toContainText(real.map(({ name }) => name));
  await expect(page.getByText(/ghost/i)).toHaveCount(0);
  await checkScreen(page, "ask-reply");

  await page.getByRole("button", { name: "Anything else?" }).click();
  await expect(
    page.getByRole("log").getByTestId("venue-card").first(),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Start a route" })).toHaveCount(
    2,
  );
  await page.reload();
  await expect(
    page.getByRole("log").getByTestId("venue-card").first(),
  ).toBeInViewport({ ratio: 1 });
  await checkScreen(page, "ask-follow-up");
  await page.getByRole("button", { name: "Start a route" }).last().click();
  await expect(page.getByLabel("Title")).toBeVisible();
  await expect(
    page.getByText(real[0].name).filter({ visible: true }),
  ).toBeVisible();
});

base.describe("with no model set", () => {
  base.use({ serverOptions: { without: ["model"] } });

  base(
    "a day is planned, planned anew, and saved as a route",
    async ({ page, server }) => {
      const diner = await signIn(page, server, "planner@example.com");
      await page.goto("/ask");
      await expect(page.getByText("Chat is off")).toBeVisible();
      await checkScreen(page, "ask-off");

      await page.getByRole("button", { name: /Plan my day/ }).click();
      await page.getByRole("radio", { name: "Tomorrow" }).click();
      await page.getByRole("radio", { name: /Evening out/ }).click();
      await checkScreen(page, "plan-form");

      const planBy = async (button) => {
        const [answer] = await Promise.all([
          page.waitForResponse("**/plans"),
          page.getByRole("button", { name: button }).click(),
        ]);
        return (await answer.json()).stops.map(({ venue }) => venue.name);
      };
      const first = await planBy("Make a plan");
      const second = await planBy("Another plan");
      expect(second).not.toEqual(first);
      await expect(page.getByText(second[0], { exact: true })).toBeVisible();
      await checkScreen(page, "plan-draft");

      await page.getByRole("button", { name: "Use this plan" }).click();
      await page.getByRole("button", { name: /^Save/ }).click();
      await expect
        .poll(
          async () =>
            (await diner.get("/routes/mine")).body.routes[0]?.stopNames,
        )
        .toEqual(second);
    },
  );
});
