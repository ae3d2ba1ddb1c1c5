import { screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import { askForCode, restart, typeCode } from "../account/steps";
import { renderApp, tap, wait } from "../support/renderApp";
import { makeLeg, makeRoute } from "../support/routes";
import { signIn } from "../support/signIn";
import { gelato, lantern, mira, SOMEONE_ELSES, townWithRoute } from "./town";

const sharedText = () => Object.values(Share.share.mock.lastCall[0]).join();
const nextStop = () => screen.getByTestId("next-stop");

test("a guest browses curated and community routes by district", async () => {
  const { api } = townWithRoute({ ...SOMEONE_ELSES, curated: true });
  api.data.routes.push(
    makeRoute([mira, gelato], {
      ...SOMEONE_ELSES,
      curated: true,
      title: "Up the hill",
      district: "Hill",
    }),
  );
  await renderApp({ api, path: "/routes" });
  expect(screen.getAllByTestId("route-card")[0]).toHaveTextContent(
    /Harbour walk.*Gourmet tour · Old Town · 240 m.*3 stops.*2 h/,
  );

  await tap("Hill", "radio");
  expect(screen.getByTestId("route-card")).toHaveTextContent(/Up the hill/);
  await tap("Community", "tab");
  expect(screen.getByText("No community routes yet")).toBeVisible();
});

test("a shared link opens the route, with its path, timetable, directions, link and GPX file", async () => {
  const { api } = townWithRoute(SOMEONE_ELSES);
  await renderApp({ api, path: "/route/their-slug" });
  expect(screen.getAllByTestId("map-path")).toHaveLength(2);
  expect(screen.getAllByTestId("timetable-stop")[2]).toHaveTextContent(
    /19:33.*Closed by then \(19:00\)/,
  );

  await tap(/^Today, from 17:00/);
  await tap("An hour earlier");
  await tap("Done");
  expect(screen.getAllByTestId("timetable-stop")[2]).toHaveTextContent(
    /18:33.*stay 20 min$/,
  );

  await tap("700 m · 9 min, to Mira");
  expect(screen.getByText("Walk from Lantern to Mira.")).toBeVisible();
  await tap("Share");
  expect(sharedText()).toMatch(
    /https:\/\/morselway\.test\/route\/their-slug\?date=[\d-]{10}&time=16:00/,
  );
  await tap(/Export as GPX/);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/harbour-walk\.gpx$/),
    { mimeType: "application/gpx+xml" },
  );
});

test("a guest's Swap on someone else's route becomes their own copy after sign-in", async () => {
  const { api, route, path } = townWithRoute(SOMEONE_ELSES);
  await renderApp({ api, path });
  await tap("Swap Gelato");
  await tap(/Heron/);
  await askForCode();
  await typeCode();
  await tap(/Not now|Skip/);
  await wait();

  expect(api.data.routes).toEqual([
    route,
    expect.objectContaining({
      stopNames: ["Lantern", "Mira", "Heron"],
      visibility: "private",
    }),
  ]);
  expect(screen.getByRole("button", { name: "Edit" })).toBeVisible();
});

test("a private route is shared only after its owner gives it a link", async () => {
  const { api, path } = townWithRoute();
  await signIn(api);
  await renderApp({ api, path });
  await tap("Share");
  expect(api.data.routes[0].visibility).toBe("private");
  await tap("Create a link");
  await tap("Share the link");
  expect(sharedText()).toContain("/route/new-slug");
});

test("the start picked for one's own route is saved, and outlasts an edit", async () => {
  const { api, path } = townWithRoute();
  await signIn(api);
  await renderApp({ api, path });
  await tap(/^Today, from 17:00/);
  await tap("Tomorrow", "radio");
  await tap("An hour later");
  await tap("Done");
  expect(api.data.routes[0].startTime).toBe("18:00");

  await tap("Edit");
  await tap("Save route");
  expect(await screen.findByText("Tomorrow, from 18:00")).toBeVisible();
});

test("a route whose link has died leaves the device", async () => {
  const { api } = townWithRoute(SOMEONE_ELSES);
  await renderApp({ api, path: "/route/their-slug" });
  api.data.routes = [];
  await restart({ api, path: "/route/their-slug" });
  expect(screen.getByText("We can't find that route.")).toBeVisible();
});

test("a community route can be reported", async () => {
  const { api, route, path } = townWithRoute(SOMEONE_ELSES);
  await signIn(api);
  await renderApp({ api, path });
  await tap("Report this route");
  await tap(/Spam/, "radio");
  await tap("Send report");
  expect(api.received("POST /reports")[0].body.routeId).toBe(route.id);
});

test("an editor publishes a route, and withdraws it", async () => {
  const { api, route, path } = townWithRoute();
  await signIn(api, { role: "editor" });
  await renderApp({ api, path });
  await tap("Publish as curated");
  await tap("Publish");
  expect(route.curated).toBe(true);
  await tap("Withdraw from Curated");
  await tap("Withdraw");
  expect(screen.getByText(/Only me/)).toBeVisible();
});

test("following leads past a closed stop, offline and across a restart, and syncs later", async () => {
  const bypasses = [
    {
      ...makeLeg(lantern, gelato),
      fromVenueId: lantern.id,
      toVenueId: gelato.id,
    },
  ];
  const { api, route, path } = townWithRoute({ ...SOMEONE_ELSES, bypasses }, [
    lantern,
    { ...mira, status: "closed_for_good" },
    gelato,
  ]);
  await signIn(api);
  await renderApp({ api, path });
  api.isReachable = false;
  await tap("Start");
  await tap("Mark visited");

  await restart({ api, path: "/routes" });
  await tap("Continue");
  expect(nextStop()).toHaveTextContent(/Walk from Lantern to Gelato/);
  expect(screen.getByRole("checkbox", { name: "Closed" })).toBeDisabled();
  await tap("Open in Maps");
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/dirflg=w|travelmode=walking/),
  );

  await tap("Mark visited");
  expect(screen.getByText("Route complete")).toBeVisible();
  await tap("Undo");
  api.isReachable = true;
  await wait(10_000);
  expect(route.progress.visitedVenueIds).toEqual([lantern.id]);
});

test("ending a route offline and starting it again keeps the new visits", async () => {
  const { api, route, path } = townWithRoute();
  await signIn(api);
  await renderApp({ api, path });
  api.isReachable = false;
  for (const button of [
    "Start",
    "Mark visited",
    "Mark visited",
    "End this route",
    "End route",
    "Start",
    "Mark visited",
  ])
    await tap(button);

  api.isReachable = true;
  await wait(60_000);
  expect(route.progress.visitedVenueIds).toEqual([lantern.id]);
  expect(nextStop()).toHaveTextContent(/Walk from Lantern to Mira/);
});
