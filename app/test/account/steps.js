import { screen } from "@testing-library/react-native";
import { MAILED } from "../support/endpoints/accounts";
import { createFakeApi } from "../support/fakeApi";
import { renderApp, tap, type, wait } from "../support/renderApp";
import { makeVenue } from "../support/venues";

export const ANA = "ana@example.com";

export const apiWithVenues = () => {
  const api = createFakeApi();
  api.data.venues = ["Mira", "Lantern", "Forno"].map((name) =>
    makeVenue({ name }),
  );
  return api;
};

export const favouritesOf = (api, email = ANA) =>
  Object.keys(api.data.accounts[email].favourites);

export const restart = (options) => {
  screen.unmount();
  return renderApp(options);
};

export const askForCode = async (email = ANA) => {
  await type("E-mail address", email);
  await tap("E-mail me a code");
};

export const typeCode = async (code = MAILED.code) => {
  await type("6-digit code", code);
  await wait();
};
