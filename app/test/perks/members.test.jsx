import { fireEvent, screen } from "@testing-library/react-native";
import { makeBusiness } from "../support/endpoints/perks";
import { createFakeApi } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";

const openMembers = async () => {
  const api = createFakeApi();
  api.data.venues = [makeVenue({ name: "Bao House" })];
  api.data.businesses = [makeBusiness(makeVenue())];
  await signIn(api, { role: "editor" });
  return renderApp({ api, path: "/editor/members" });
};

test("an editor adds a member, then adds and removes its staff", async () => {
  const api = await openMembers();
  await tap("Add a member");
  await tap(/Bao House/);
  await tap("Add as a member");
  expect(
    screen.getByText("The perk needs at least 3 characters."),
  ).toBeOnTheScreen();
  await type("What members get", "Free tea");
  await tap("Raise the limit");
  await tap("Add as a member");

  await type("Add by e-mail address", " Pat@Example.com");
  await tap("Back");
  await tap("Keep editing");
  await tap("Add to staff");
  await tap("Remove pat@example.com");
  await tap("Remove");
  expect(api.data.businesses[0].staff).toEqual([]);
  await tap("Back");
  expect(await screen.findByText("Free tea, twice a day")).toBeOnTheScreen();
});

test("a perk that couldn't be saved is kept, and leaving it asks first", async () => {
  const api = await openMembers();
  await tap(/Casa Verde/);
  await type("What members get", "Free churros");
  api.isReachable = false;
  await tap("Save the perk");
  expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
  await tap("Back");
  await tap("Keep editing");

  api.isReachable = true;
  await tap("Save the perk");
  fireEvent(screen.getByLabelText("Perk running"), "valueChange", false);
  await wait();
  await tap("Back");
  expect(await screen.findByText("Free churros, once a day")).toBeOnTheScreen();
  expect(screen.getByText("Paused")).toBeOnTheScreen();
});
