import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import Toast from "react-native-toast-message";
import {
  favouritesEndpoint,
  selectFavouriteVenues,
  setFavourite,
} from "../../src/store/account/favourites";
import {
  changePreferences,
  preferencesEndpoint,
  selectPreferences,
} from "../../src/store/account/preferences";
import { selectUser } from "../../src/store/account/session";
import { beginSession } from "../../src/store/account/signIn";
import { selectIsOnline } from "../../src/store/connection";
import openStore from "../../src/store/openStore";
import { selectWaitingWrites } from "../../src/store/queue/writes";
import { grantSession } from "../support/endpoints/accounts";
import { refusal } from "../support/fakeApi";
import { locationAt } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { createBadNetwork } from "./badNetwork";
import { ANA, apiWithVenues, favouritesOf } from "./steps";

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const startPhone = (http) =>
  openStore({
    http,
    location: locationAt(null),
    push: { onMessage: () => () => {} },
  });

const MOVES = {
  heart: ({ phone, api, wanted }, n) => {
    const venue = api.data.venues[n % api.data.venues.length];
    const isWanted = !wanted.favourites.includes(venue.id);
    wanted.favourites = isWanted
      ? [...wanted.favourites, venue.id].sort()
      : wanted.favourites.filter((id) => id !== venue.id);
    phone.store.dispatch(setFavourite(venue, isWanted));
  },
  chooseBudget: ({ phone, wanted }, n) => {
    wanted.budget = (n % 4) + 1;
    phone.store.dispatch(changePreferences({ budget: wanted.budget }));
  },
  reread: ({ phone }, n) => {
    const endpoint = n % 2 ? favouritesEndpoint : preferencesEndpoint;
    phone.store.dispatch(endpoint.initiate(undefined, { forceRefetch: true }));
  },
  deliver: ({ network }, n) => network.pass(n),
  lose: ({ network }, n) => network.lose(n),
  toggleSignal: ({ api }, n) => (api.isReachable = n > 1),
  wait: (world, n) => pass(n * 1000),
  endSession: ({ api }) => api.data.sessions.clear(),
  restart: async (world) => {
    world.phone.close();
    world.network.cut();
    world.phone = await startPhone(world.network.http);
  },
};

const move = fc.tuple(
  fc.oneof(fc.constant("deliver"), fc.constantFrom(...Object.keys(MOVES))),
  fc.nat(5),
);

const play = async (world, [name, n]) => {
  await MOVES[name](world, n);
  await pass();
  const { dispatch, getState } = world.phone.store;
  if (!selectUser(getState())) {
    await dispatch(beginSession(grantSession(world.api.data, { email: ANA })));
    await pass();
  }
  expect({
    favourites: selectFavouriteVenues(getState())
      .map(({ id }) => id)
      .sort(),
    budget: selectPreferences(getState()).budget,
  }).toEqual(world.wanted);
};

const calmDown = async (world) => {
  world.api.isReachable = true;
  do {
    while (!world.network.isQuiet()) await play(world, ["deliver", 0]);
    await play(world, ["wait", 60]);
  } while (!world.network.isQuiet());
};

test("whatever is lost or restarted, the phone always shows what was chosen, and the server ends up with it", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(move, { minLength: 1, maxLength: 120, size: "max" }),
      async (moves) => {
        await AsyncStorage.clear();
        const api = apiWithVenues();
        await signIn(api);
        const network = createBadNetwork(api);
        const wanted = { favourites: [], budget: null };
        const world = {
          api,
          network,
          wanted,
          phone: await startPhone(network.http),
        };
        try {
          for (const next of moves) await play(world, next);
          await calmDown(world);

          expect(selectWaitingWrites(world.phone.store.getState())).toEqual([]);
          expect({
            favourites: favouritesOf(api).sort(),
            budget: api.data.accounts[ANA].preferences?.budget ?? null,
          }).toEqual(wanted);
        } finally {
          world.phone.close();
        }
      },
    ),
    { seed: 11, numRuns: 80 },
  ));

test.each([
  [
    "a failing server",
    refusal(500, "server_error", "Try again."),
    { isOnline: true, shown: [] },
  ],
  [
    "a proxy without its server",
    { status: 502, data: "Bad Gateway" },
    { isOnline: false, shown: [] },
  ],
  [
    "a network's own block page",
    { status: 403, data: "Forbidden" },
    { isOnline: true, shown: [] },
  ],
  [
    "a rate limit",
    refusal(429, "too_many_requests", "Slow down."),
    { isOnline: true, shown: ["Slow down."] },
  ],
])(
  "a write outlasts %s, and is tried ever less often",
  async (_, answer, seen) => {
    const toast = jest.spyOn(Toast, "show");
    const api = apiWithVenues();
    let isMended = false;
    for (const endpoint of ["PUT /favourites/mira", "GET /health"]) {
      api.on(endpoint, {}, () => {
        if (!isMended) throw answer;
      });
    }
    await signIn(api);
    const { store, close } = await startPhone(api.http);
    await pass(50);

    store.dispatch(setFavourite(api.data.venues[0], true));
    await pass(20_000);
    // After 0, 1, 3, 7 and 15 seconds.
    expect(api.received("PUT /favourites/mira")).toHaveLength(5);
    expect({
      isOnline: selectIsOnline(store.getState()),
      shown: toast.mock.calls.map(([{ text1 }]) => text1),
    }).toEqual(seen);

    isMended = true;
    await pass(20_000);
    expect(selectWaitingWrites(store.getState())).toEqual([]);
    close();
  },
);
