import { filterQuery } from "@morselway/rules/venues/schemas";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeApi, refusal } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { HERE, makeVenue, OLD_TOWN } from "../support/venues";

const openWith = (...venues) => {
  const api = createFakeApi();
  api.data.venues = venues.map(makeVenue);
  return renderApp({ api });
};

const lastSearch = (api) => api.received("GET /venues").at(-1).query;

test("a card shows cuisine, price, distance and both ratings", async () => {
  const api = await openWith({
    cuisine: ["mexican"],
    priceLevel: 2,
    appRating: 4.6,
    verifiedCount: 18,
    externalRating: 4,
    externalRatingCount: 312,
    externalSource: "Atlas",
  });

  const card = await screen.findByTestId("venue-card");
  expect(card).toHaveTextContent(
    /Casa VerdeMexican · €€ · 220 m · Hours unknown/,
  );
  expect(card).toHaveTextContent(/4\.6 · 18 verified.*4\.0 · 312 on Atlas/);
  expect(lastSearch(api)).toMatchObject({
    ...HERE,
    radiusKm: 2,
    sort: "distance",
  });
});

test("missing ratings are put into words", async () => {
  await openWith({ name: "New" }, { name: "Young", verifiedCount: 2 });
  const [unreviewed, barelyReviewed] =
    await screen.findAllByTestId("venue-card");
  expect(unreviewed).toHaveTextContent(/No verified reviewsNo outside rating/);
  expect(barelyReviewed).toHaveTextContent(/Not enough verified reviews/);
});

test("the filter sheet counts as it is set, and applies on request", async () => {
  const api = await openWith({ cuisine: ["thai"] });
  await tap("Filters");
  for (const chip of [
    "Thai",
    "Price level 2 of 4",
    "Vegan",
    "Pet-friendly",
    "Cosy",
  ])
    await tap(chip, "checkbox");
  fireEvent(screen.getByLabelText("Match all"), "valueChange", true);
  await tap("Wider");

  const chosen = {
    cuisine: ["thai"],
    budget: [2],
    tags: ["vegan", "pet_friendly"],
    atmosphere: ["cosy"],
    matchAll: true,
    radiusKm: 2.5,
  };
  expect(api.received("GET /venues/count").at(-1).query).toMatchObject(chosen);
  expect(lastSearch(api).cuisine).toEqual([]);

  await tap("Show 1 place");
  expect(lastSearch(api)).toMatchObject(chosen);
  for (const name of ["Thai", "€€", "Vegan +1", "Cosy"])
    expect(screen.getByRole("button", { name })).toBeVisible();
});

test("a chip opens its own filter, and a budget that finds nothing says why", async () => {
  const api = createFakeApi();
  api.on("GET /venues/count", { query: filterQuery }, ({ query }) => ({
    count: query.budget.length > 0 ? 0 : 4,
  }));
  await renderApp({ api });
  await tap("Budget");
  expect(screen.queryByRole("checkbox", { name: "Cosy" })).toBeNull();
  await tap("Price level 2 of 4", "checkbox");
  await tap("No places match");
  expect(await screen.findByText(/whose prices we don't know/)).toBeVisible();
});

test("sorting, Open now and the search box reach the server", async () => {
  const api = await openWith({});
  await tap("Sort: Nearest");
  await tap(/Verified rating/, "radio");
  await tap("Open now", "checkbox");
  await type("Place, cuisine or district", "fish & chips");
  await wait();
  expect(lastSearch(api)).toMatchObject({
    sort: "appRating",
    openNow: true,
    q: "fish & chips",
  });
});

test("a district found by the search becomes the centre, and the box empties", async () => {
  const api = await openWith({});
  api.data.districts = [
    { ...OLD_TOWN, name: "Kadıköy", lat: 40.99, lng: 29.03 },
  ];
  await type("Place, cuisine or district", "kadikoy");
  await tap(/Kadıköy/);
  expect(lastSearch(api)).toMatchObject({ lat: 40.99, lng: 29.03, q: "" });
  expect(
    screen.getByLabelText("Place, cuisine or district"),
  ).toHaveDisplayValue("");
});

test("the end of the list loads the next page, and a pull loads the first again", async () => {
  const api = await openWith(
    ...Array.from({ length: 30 }, (_, index) => ({ name: `Place ${index}` })),
  );
  await screen.findByText("Place 0");
  fireEvent(screen.getByTestId("results"), "endReached");
  await wait();
  expect(lastSearch(api).cursor).toBe("20");

  api.data.venues = [makeVenue({ name: "Just Opened" })];
  act(
    () =>
      void screen.getByTestId("results").props.refreshControl.props.onRefresh(),
  );
  expect(await screen.findByText("Just Opened")).toBeVisible();
});

test("nothing in range suggests a wider radius", async () => {
  const api = createFakeApi();
  api.on("GET /venues/count", {}, () => ({ count: 4 }));
  await renderApp({ api });
  await tap("Widen to 5 km");
  expect(lastSearch(api).radiusKm).toBe(5);
});

test("far from any data, the covered cities are offered", async () => {
  const api = createFakeApi();
  api.data.districts = [
    { ...OLD_TOWN, kind: "city", name: "Eastwick", lat: 60 },
  ];
  await renderApp({ api });
  expect(await screen.findByText("We're not here yet")).toBeVisible();
  await tap(/Eastwick/);
  expect(lastSearch(api).lat).toBe(60);
});

test("a failure shows the server's message and can be retried", async () => {
  const api = createFakeApi();
  api.on("GET /venues", {}, () =>
    Promise.reject(refusal(429, "busy", "Busy right now.")),
  );
  await renderApp({ api });
  expect(await screen.findByText("Busy right now.")).toBeVisible();

  api.on("GET /venues", {}, () => ({ venues: [makeVenue()], next: null }));
  await tap("Try again");
  expect(await screen.findByText("Casa Verde")).toBeVisible();
});

test("an area that the server is still filling is not called empty, and fills by itself", async () => {
  const api = createFakeApi();
  api.on("GET /venues", {}, () => ({ venues: [], next: null, filling: true }));
  await renderApp({ api });
  await wait();
  expect(screen.getByLabelText("Loading")).toBeVisible();

  api.on("GET /venues", {}, () => ({ venues: [makeVenue()], next: null }));
  await wait(2000);
  expect(await screen.findByText("Casa Verde")).toBeVisible();
});
