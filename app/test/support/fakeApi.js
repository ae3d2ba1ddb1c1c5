import { readdirSync } from "node:fs";
import { AxiosError } from "axios";
import createHttpClient from "../../src/store/createHttpClient";

export const SERVER_URL = "https://morselway.test";

/** Throw this from a handler to answer as the server refuses. */
export const refusal = (status, code, message) => ({
  status,
  data: { code, message },
});

const patternOf = (endpoint) =>
  new RegExp(`^${endpoint.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);

const decoded = (groups = {}) =>
  Object.fromEntries(
    Object.entries(groups).map(([name, value]) => [
      name,
      decodeURIComponent(value),
    ]),
  );

/**
 * The API in memory. Each file in endpoints/ adds its part: it keeps things in `data` and checks
 * them against the shared schemas, but never ranks, routes or verifies.
 */
export const createFakeApi = () => {
  const endpoints = [];

  const answer = async (request) => {
    const url = new URL(api.http.getUri(request));
    const call = `${request.method.toUpperCase()} ${request.url}`;
    const endpoint = endpoints.find(({ pattern }) => pattern.test(call));
    if (!endpoint)
      return refusal(404, "not_found", `The fake API has no ${call}.`);

    const check = (part, value) =>
      endpoint.schemas[part] ? endpoint.schemas[part].parse(value) : value;
    const received = {
      call,
      params: decoded(endpoint.pattern.exec(call).groups),
      query: check("query", Object.fromEntries(url.searchParams)),
      body: check(
        "body",
        typeof request.data === "string"
          ? JSON.parse(request.data)
          : request.data,
      ),
      headers: request.headers,
    };
    api.requests.push(received);
    try {
      const data = check("response", await endpoint.handle(received));
      return { status: 200, data: JSON.stringify(data ?? null) };
    } catch (thrown) {
      if (thrown instanceof Error) throw thrown;
      return thrown;
    }
  };

  const adapter = async (request) => {
    if (!api.isReachable)
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    return { headers: {}, config: request, ...(await answer(request)) };
  };

  const api = {
    data: {},
    requests: [],
    isReachable: true,
    http: createHttpClient(SERVER_URL, { adapter }),
    /** `on("GET /venues/:id", {query, body, response}, handle)`. The latest match answers. */
    on: (endpoint, schemas, handle) =>
      endpoints.unshift({ pattern: patternOf(endpoint), schemas, handle }),
    received: (call) => api.requests.filter((request) => request.call === call),
  };
  for (const file of readdirSync(`${__dirname}/endpoints`))
    require(`./endpoints/${file}`).default(api);
  return api;
};
