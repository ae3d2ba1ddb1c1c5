import { TEST_LOGINS } from "../../dev/seed/accounts.js";
import { checkScreen, expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

// The system draws notifications, out of a test's reach, so the page keeps a hold on them.
const keepNotifications = () => {
  window.shown = [];
  window.Notification = class extends Notification {
    constructor(...details) {
      super(...details);
      window.shown.push(this);
    }
  };
};

test("an editor adds a member and its staff, and a diner's alert leads to it", async ({
  page,
  server,
  openDevice,
}) => {
  const phone = await openDevice({ permissions: ["notifications"] });
  await phone.addInitScript(keepNotifications);
  const diner = await signIn(phone, server, TEST_LOGINS.diner.email);
  await diner.put("/alerts/subscription", { memberAlerts: true });

  const press = (name) => page.getByRole("button", { name }).click();
  await signIn(page, server, TEST_LOGINS.editor.email);
  await page.goto("/editor/members");
  await expect(page.getByText("15% off lunch, once a day")).toBeVisible();
  await checkScreen(page, "members");

  await press("Add a member");
  await page.getByLabel("Which venue is joining?").fill("salt");
  await checkScreen(page, "member-venue");
  await press("The Salt Loft");
  await page.getByLabel("What members get").fill("Two free oysters");
  await checkScreen(page, "member-new");
  await press("Add as a member");

  await page.getByLabel("Add by e-mail address").fill("Pat@Example.com");
  await press("Add to staff");
  await expect(page.getByText("pat@example.com")).toBeVisible();
  await checkScreen(page, "member");

  await phone.goto("/");
  await expect
    .poll(() => phone.evaluate("shown.map(({ title }) => title)"))
    .toEqual(["New member: The Salt Loft in Port Merrow"]);
  await phone.evaluate("shown[0].dispatchEvent(new Event('click'))");
  await expect(
    phone.getByRole("button", { name: /Two free oysters.*Show card/ }),
  ).toBeVisible();
});
