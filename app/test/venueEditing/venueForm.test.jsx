import { screen } from "@testing-library/react-native";
import { createFakeApi, refusal } from "../support/fakeApi";
import { locationAt, renderApp, tap, type } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { HERE, makeVenue } from "../support/venues";

const openAsEditor = async (path, options) => {
  const api = createFakeApi();
  api.data.venues = [
    makeVenue({ phone: "ask at the bar", cuisine: ["mexican"] }),
  ];
  await signIn(api, { role: "editor" });
  return renderApp({ api, path, ...options });
};

test("a correction sends only what changed, and the list shows it", async () => {
  const api = await openAsEditor("/editor/venues");
  await tap(/Casa Verde/);
  await type("Name", "Casa Azul");
  await tap("Vegan", "checkbox");
  await tap("Closed for good", "radio");
  await type("Add a cuisine", "döner");
  await tap("Kebab", "checkbox");
  await type("Other printed names", "Azul GmbH\n\n Azul Gastro ");
  await tap("Save changes");

  expect(api.received("PATCH /editor/venues/casa-verde")[0].body).toEqual({
    name: "Casa Azul",
    status: "closed_for_good",
    tags: ["vegan", "vegetarian"],
    cuisine: ["mexican", "kebab"],
    receiptNames: ["Azul GmbH", "Azul Gastro"],
  });
  expect(
    await screen.findByRole("button", { name: /Casa Azul/ }),
  ).toHaveTextContent(/Closed/);
});

test("a new venue needs a name, a position and hours that can be read", async () => {
  const api = await openAsEditor("/editor/venue");
  await type("Monday", "9-5");
  await tap("Add venue");
  for (const message of [
    /^The name/,
    /latitude and a longitude/,
    /24-hour clock/,
    /Sunday's hours/,
  ])
    expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.received("POST /editor/venues")).toEqual([]);

  await type("Name", "Night Owl");
  await tap("Use where I am");
  await type("Monday", "9-17");
  await tap("Copy to every day");
  await tap("Add venue");
  expect(api.received("POST /editor/venues")[0].body).toEqual({
    name: "Night Owl",
    position: HERE,
    hours: Array(7).fill("9-17"),
  });
});

test("without location the position can be pasted, and a refused save loses nothing", async () => {
  const api = await openAsEditor("/editor/venue", {
    location: locationAt(null),
  });
  api.on("POST /editor/venues", {}, () => {
    throw refusal(409, "venue_exists", "Casa Verde is already at that spot.");
  });
  await tap("Use where I am");
  expect(screen.getByText(/Location is off for Morselway/)).toBeOnTheScreen();

  await type("Name", "Casa Verde");
  await type("Position", "50.777° N, 6.084° E");
  await tap("Add venue");
  expect(
    screen.getByText("Casa Verde is already at that spot."),
  ).toBeOnTheScreen();
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Casa Verde");
});
