import { createFakeApi } from "../support/fakeApi";
import { renderApp } from "../support/renderApp";
import { signIn } from "../support/signIn";
import { makeVenue } from "../support/venues";

/** Opens `path` as a guest, diner or editor, on an API that knows Casa Verde and `data`. */
export const openAt = async (path, { role = "diner", ...data } = {}) => {
  const api = createFakeApi();
  Object.assign(api.data, { venues: [makeVenue()] }, data);
  if (role !== "guest") await signIn(api, { role });
  return renderApp({ api, path });
};
