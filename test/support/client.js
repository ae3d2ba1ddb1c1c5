import { API_BASE } from "@morselway/rules/links";

/** Calls the API in process. Each method gives `{status, body, headers}`. */
export const createClient = (http, token) => {
  const call = async (method, path, { headers, ...options } = {}) => {
    const answer = await http.inject({
      method,
      url: API_BASE + path,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      ...options,
    });
    const isJson = answer.headers["content-type"]?.includes("json");
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: isJson ? answer.json() : answer.rawPayload,
    };
  };
  const withBody = (method) => (path, payload) =>
    call(method, path, { payload });
  return {
    call,
    get: (path, query) => call("GET", path, { query }),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
    delete: withBody("DELETE"),
  };
};
