import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { createFakeApi, refusal } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";

const TOO_OLD = {
  id: "too_old",
  text: "It is dated too long before the review.",
};

const idOf = (number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

const held = (number, review) => ({
  id: idOf(number),
  receiptPath: `/editor/receipts/${idOf(number)}/image`,
  submittedAt: "2027-04-10T12:00:00.000Z",
  submittedOn: "2027-04-10",
  holds: [TOO_OLD],
  lines: ["Quayside 0vens Ltd", "Total  24.50"],
  receiptDate: "2027-03-01",
  printedName: "Quayside 0vens Ltd",
  printedTaxNumber: null,
  review: {
    id: idOf(number),
    venueId: "v1",
    food: 5,
    service: 4,
    value: 3,
    text: "Good crust.",
    tags: [],
    authorName: "Finn",
    status: "pending",
    mine: false,
    ...review,
  },
  venue: {
    id: "v1",
    name: `Forno ${number}`,
    address: "4 Mill Road",
    taxNumber: null,
    receiptNames: [],
  },
});

const open = async (receipts, path = `/editor/receipts/${idOf(1)}`) => {
  const api = createFakeApi();
  api.data.heldReceipts = receipts;
  await signIn(api, { role: "editor" });
  await renderApp({ api, path });
  await wait();
  return api;
};

const decisionsOn = (api, number) =>
  api
    .received(`POST /editor/receipts/${idOf(number)}/decision`)
    .map(({ body }) => body);

const switchOn = (name) =>
  fireEvent(screen.getByLabelText(name), "valueChange", true);

test("an editor works through the queue without going back to it", async () => {
  const api = await open([held(1), held(2)], "/editor/receipts");
  expect(await screen.findByText("2 waiting, oldest first")).toBeVisible();

  await tap(/Forno 1/);
  for (const text of [
    TOO_OLD.text,
    "Dated 1 March 2027",
    /40 days later/,
    /Total +24\.50/,
  ])
    expect(screen.getByText(text)).toBeVisible();
  expect(api.received(`GET /editor/receipts/${idOf(2)}/image`)).toHaveLength(1);
  await tap("Verify");

  expect(await screen.findByText("Forno 2")).toBeVisible();
  await wait(500);
  await tap("Reject");
  await tap("Reject review");

  expect(await screen.findByText("No receipts are waiting")).toBeVisible();
  expect(decisionsOn(api, 1)).toEqual([{ action: "verify" }]);
  expect(decisionsOn(api, 2)).toEqual([
    { action: "reject", reason: "The receipt is more than 30 days old." },
  ]);
});

test("a double tap doesn't verify the next receipt unseen", async () => {
  const api = await open([held(1), held(2)]);
  await tap("Verify");
  await screen.findByText("Forno 2");
  await tap("Verify");
  expect(decisionsOn(api, 2)).toEqual([]);
});

test("skipping passes over one's own review, and carries on into the next page", async () => {
  const receipts = Array.from({ length: 22 }, (_, index) =>
    held(index + 1, { mine: index === 20 }),
  );
  await open(receipts, `/editor/receipts/${idOf(20)}`);
  await wait();
  await tap("Skip for now");
  expect(await screen.findByText("Forno 22")).toBeVisible();
});

test("Skip and Back ask before they drop what was typed", async () => {
  await open([held(1), held(2)]);
  switchOn("Save the printed name");
  await type("Printed name", "Quayside Ovens Ltd");
  await tap("Skip for now");
  await tap("Keep editing");
  expect(screen.getByDisplayValue("Quayside Ovens Ltd")).toBeVisible();
  await tap("Skip for now");
  await tap("Discard");
  expect(await screen.findByText("Forno 2")).toBeVisible();

  await tap("Reject");
  await type("Reason", "This is a parking ticket.");
  await tap("Close");
  await tap("Back");
  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

test("editors can't decide their own review", async () => {
  await open([held(1, { mine: true })]);
  expect(await screen.findByText(/another editor must decide/)).toBeVisible();
  for (const name of ["Verify", "Reject"])
    expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("a corrected name and a tax number are checked, and survive a lost connection", async () => {
  const api = await open([held(1)]);
  switchOn("Save the printed name");
  switchOn("Save the tax number");
  await type("Printed name", "Quayside Ovens Ltd");
  await tap("Verify");
  expect(screen.getByLabelText("Tax number")).toHaveProp("aria-invalid", true);

  await type("Tax number", "IE 6388047V");
  api.isReachable = false;
  await tap("Verify");
  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();

  api.isReachable = true;
  await tap("Verify");
  expect(decisionsOn(api, 1)).toEqual([
    {
      action: "verify",
      receiptName: "Quayside Ovens Ltd",
      taxNumber: "IE 6388047V",
    },
  ]);
});

test("a rejection needs a reason, which outlasts closing the sheet and a failure", async () => {
  const api = await open([held(1)]);
  await tap("Reject");
  await type("Reason", " ");
  await tap("Reject review");
  expect(
    screen.getByText("The reason needs at least 3 characters."),
  ).toBeVisible();
  expect(decisionsOn(api, 1)).toEqual([]);

  await type("Reason", "This is a parking ticket.");
  await tap("Close");
  await tap("Reject");
  api.on("POST /editor/receipts/:id/decision", {}, () => {
    throw refusal(500, "server_error", "That didn't work.");
  });
  await tap("Reject review");
  expect(screen.getByText("That didn't work.")).toBeVisible();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue(
    "This is a parking ticket.",
  );
});

test("a receipt that a colleague decided, or its author deleted, says so and leads on", async () => {
  const api = await open([held(1), held(2)]);
  api.data.heldReceipts = [held(1, { status: "rejected" })];
  await tap("Verify");
  expect(await screen.findByText("Already rejected")).toBeVisible();

  await tap("Next receipt");
  expect(await screen.findByText("No longer waiting")).toBeVisible();
  await tap("Back to the queue");
  expect(await screen.findByText("No receipts are waiting")).toBeVisible();
});

test("the photo zooms by button and by pinch, turns, and can't be dragged out of sight", async () => {
  await open([held(1)]);
  const photo = await screen.findByTestId("receipt-photo");
  const placement = () =>
    Object.assign({}, ...photo.props.style.at(-1).transform);
  const perform = (gesture, events) =>
    act(async () => fireGestureHandler(getByGestureTestId(gesture), events));
  fireEvent(screen.getByTestId("receipt-frame"), "layout", {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  await wait();

  await perform(
    "pinch",
    [1, 1, 3].map((scale) => ({ scale, focalX: 100, focalY: 200 })),
  );
  expect(placement()).toMatchObject({
    scale: 3,
    translateX: 100,
    translateY: 0,
  });

  await perform(
    "drag",
    [0, 0, 5000].map((translationX) => ({ translationX, translationY: 0 })),
  );
  expect(placement()).toMatchObject({ translateX: 300 });

  for (const button of ["Zoom out", "Zoom out", "Zoom in", "Turn the photo"])
    await tap(button);
  expect(placement()).toMatchObject({
    scale: 2,
    translateY: 200,
    rotate: "90deg",
  });
});
