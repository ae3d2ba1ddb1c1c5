import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { askForCode, typeCode } from "../account/steps";
import { makeReview } from "../support/endpoints/reviews";
import { tap, type, wait } from "../support/renderApp";
import { openAt } from "./openAt";

const VENUE = "/places/casa-verde";

test("a venue shows its averages and its reviews, a page at a time", async () => {
  await openAt(VENUE, {
    role: "guest",
    averages: { food: 4.7, service: 4, value: 3.3 },
    venueReviews: Array.from({ length: 11 }, () =>
      makeReview({ text: "Fine tacos" }),
    ),
  });

  expect(await screen.findByTestId("averages")).toHaveTextContent(
    "Food4.7Service4.0Value3.3",
  );
  expect(screen.getAllByTestId("review")).toHaveLength(10);
  expect(screen.getAllByTestId("review")[0]).toHaveTextContent(
    /Nora K\.Ate here in January 2027.*Food 5 · Service 4 · Value 3Fine tacos/,
  );
  await tap("More reviews");
  expect(screen.getAllByTestId("review")).toHaveLength(11);
});

test("a guest's report resumes after sign-in, and needs a reason", async () => {
  const review = makeReview();
  const api = await openAt(VENUE, { role: "guest", venueReviews: [review] });
  await tap("Report or block Nora K.");
  await askForCode();
  await typeCode();
  await type("Display name", "Ana");
  await tap("Continue");

  await tap("Send report");
  expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
  await tap("Spam or advertising", "radio");
  await tap("Send report");
  expect(api.received("POST /reports").map(({ body }) => body)).toEqual([
    { reviewId: review.id, reason: "spam", note: "" },
  ]);
});

test("blocking an author takes their review off the page", async () => {
  await openAt(VENUE, { venueReviews: [makeReview()] });
  await tap("Report or block Nora K.");
  await tap(/^Block Nora K\./);

  expect(await screen.findByText("Eaten here?")).toBeOnTheScreen();
  expect(screen.queryByTestId("review")).toBeNull();
});

test("an editor hides a reported review, and a closed sheet keeps the reason", async () => {
  const review = makeReview({ text: "Come to my van" });
  const report = {
    ...review,
    id: randomUUID(),
    review,
    route: null,
    complaints: [{ reason: "spam", note: "A rival" }],
  };
  const api = await openAt("/editor", { role: "editor", reports: [report] });
  await tap("1 waiting");
  expect(await screen.findByTestId("report")).toHaveTextContent(
    /Come to my vanSpam or advertising“A rival”/,
  );

  await tap("Hide");
  await tap("Hide review");
  expect(screen.getByText(/reason needs at least/)).toBeOnTheScreen();
  await type("Reason", "It is an advert.");
  await tap("Close");
  await tap("Hide");
  await tap("Hide review");
  await wait();

  expect(
    api.received(`POST /editor/reports/${report.id}/decision`),
  ).toMatchObject([{ body: { action: "hide", reason: "It is an advert." } }]);
  expect(screen.getByText("No reports waiting")).toBeOnTheScreen();
});
