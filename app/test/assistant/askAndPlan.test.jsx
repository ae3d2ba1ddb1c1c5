import { plan, planInput } from "@morselway/rules/planner/schemas";
import { fireEvent, screen } from "@testing-library/react-native";
import { askForCode, typeCode } from "../account/steps";
import { refusal } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { HERE } from "../support/venues";
import { apiWithPlaces, openSignedIn } from "./openSignedIn";

const ask = async (text) => {
  await type("Your question", text);
  await tap("Send");
};

const bodiesOf = (api, call) => api.received(call).map(({ body }) => body);

describe("Ask", () => {
  test("a guest's question is asked once they have signed in", async () => {
    const api = await renderApp({ api: apiWithPlaces(4), path: "/ask" });
    await ask("Vegan sushi");
    await askForCode();
    await typeCode();
    await tap("Not now");
    expect(await screen.findByText("Place 2 is close.")).toBeVisible();
    expect(bodiesOf(api, "POST /assistant/questions")).toEqual([
      { text: "Vegan sushi", ...HERE },
    ]);
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
  });

  test("a question thinks, fails, is retried, and is cleared", async () => {
    const api = await openSignedIn("/ask");
    let fail;
    api.data.thinking = new Promise((resolve, reject) => (fail = reject));
    await tap("A cheap, quick lunch");
    expect(screen.getByText("Thinking…")).toBeVisible();

    fail(refusal(503, "assistant_failed", "The assistant took too long."));
    api.data.thinking = null;
    expect(await screen.findByText(/took too long/)).toBeVisible();
    await tap("Retry");
    expect(await screen.findByText("Try these.")).toBeVisible();
    expect(screen.getAllByText("A cheap, quick lunch")).toHaveLength(1);

    await tap("Clear chat");
    await tap("Clear");
    expect(
      await screen.findByText("What are you in the mood for?"),
    ).toBeVisible();
    expect(api.data.messages).toEqual([]);
  });

  test("offline, a toast says so and the question stays typed", async () => {
    const api = await openSignedIn("/ask");
    api.isReachable = false;
    await ask("Tacos?");
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("Tacos?");
  });

  test("a reply's venues go on the wheel", async () => {
    await openSignedIn("/ask");
    await ask("Anything");
    await tap("Spin these");
    expect(
      screen.getByRole("img", { name: "A wheel of 3 places" }),
    ).toBeVisible();
  });

  test("with no model, the tab says that chat is off and offers the rest", async () => {
    const api = apiWithPlaces(0);
    api.data.config.assistant = false;
    await renderApp({ api, path: "/ask" });
    expect(await screen.findByText("Chat is off")).toBeVisible();
    expect(
      screen.getAllByRole("button", { name: /Spin the wheel|Plan my day/ }),
    ).toHaveLength(2);
    expect(screen.queryByLabelText("Your question")).toBeNull();
  });
});

test("an unsent question leaves with its account", async () => {
  await openSignedIn("/ask");
  await type("Your question", "Somewhere to propose");
  fireEvent.press(screen.getByLabelText("Profile"));
  await wait();
  await tap(/^Settings/);
  await tap("Sign out");
  await tap("Yes, sign out");
  fireEvent.press(screen.getByLabelText("Ask"));
  await wait();
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
});

describe("Plan my day", () => {
  const openPlanner = () => {
    // Half past midnight on Saturday where the venues are.
    jest.setSystemTime(new Date("2027-02-12T23:30Z"));
    const api = apiWithPlaces(4);
    api.on("POST /plans", { body: planInput, response: plan }, ({ body }) => ({
      ...body,
      title: "Café crawl in Old Town",
      stops: api.data.venues
        .slice(body.earlierPlans.length * 2)
        .slice(0, 2)
        .map((venue) => ({
          venueId: venue.id,
          venue,
          course: "Cake",
          arrivesAt: "2027-02-13T09:00:00.000Z",
          stayMinutes: 40,
        })),
      legs: [],
      unmet: ["No vegan place fits cake."],
    }));
    return openSignedIn("/plan", api);
  };

  test("a plan is for the venues' day, names unmet wishes, and opens in the editor", async () => {
    const api = await openPlanner();
    await tap(/Café crawl/, "radio");
    await tap("Make a plan");
    expect(screen.getByText("No vegan place fits cake.")).toBeVisible();

    await tap("Another plan");
    expect(bodiesOf(api, "POST /plans")[1]).toEqual({
      ...HERE,
      district: null,
      theme: "cafe_crawl",
      mode: "walk",
      date: "2027-02-13",
      startTime: "10:00",
      earlierPlans: [["place-1", "place-2"]],
    });
    await tap("Use this plan");
    expect(
      await screen.findByDisplayValue("Café crawl in Old Town"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Place 4")).toBeOnTheScreen();
  });

  test("a start that suits neither the outing nor the clock can't be sent", async () => {
    await openPlanner();
    await tap(/Evening out/, "radio");
    await tap("An hour earlier");
    await tap("An hour earlier");
    expect(screen.getByText(/starts between 17:00 and 23:00/)).toBeVisible();

    await tap("An hour later");
    jest.setSystemTime(new Date("2027-02-13T17:00Z"));
    await wait(30_000);
    expect(screen.getByText(/That time has passed/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Make a plan" })).toBeDisabled();
  });

  test("a refusal is shown until the wish changes", async () => {
    const api = await openPlanner();
    api.on("POST /plans", {}, () =>
      Promise.reject(refusal(422, "no_plan", "Too few places are open.")),
    );
    await tap("Make a plan");
    expect(screen.getByText("Too few places are open.")).toBeVisible();
    await tap(/Evening out/, "radio");
    await wait();
    expect(screen.queryByText("Too few places are open.")).toBeNull();
  });
});
