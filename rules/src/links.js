export const APP_SCHEME = "morselway";

export const API_BASE = "/api/v1";

/** Links that people share. The server answers them with a page, and a phone with the app. */
export const sharedPaths = {
  venue: (id) => `/venue/${encodeURIComponent(id)}`,
  route: (slug) => `/route/${encodeURIComponent(slug)}`,
};

/** The same things inside the app, in a browser or behind `morselway://`. */
export const appPaths = {
  venue: (id) => `/places/${encodeURIComponent(id)}`,
  route: (slug) => `/routes/shared/${encodeURIComponent(slug)}`,
};

/** Where a shared link leads in the app. Any other path stays as it is. */
export const toAppPath = (path) => {
  const [, kind, rest] = /^\/?(venue|route)\/(.+)$/.exec(path) ?? [];
  return kind ? appPaths[kind]("") + rest : path;
};

/** A route's path, for the timetable of one day and start time. */
export const withStart = (path, { date, time }) =>
  `${path}?date=${date}&time=${time}`;
