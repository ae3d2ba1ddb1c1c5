import { createFakeApi } from "../support/fakeApi";
import { renderApp } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";

export const apiWithPlaces = (count) => {
  const api = createFakeApi();
  api.data.venues = Array.from({ length: count }, (_, index) =>
    makeVenue({ name: `Place ${index + 1}` }),
  );
  return api;
};

export const openSignedIn = async (path, api = apiWithPlaces(4)) => {
  await signIn(api);
  return renderApp({ api, path });
};
