import { AxiosError } from "axios";

/** Holds each request, and then its answer, until the test passes it on or loses it. */
export const createBadNetwork = (api) => {
  let travelling = [];

  const travel = () =>
    new Promise((pass, fail) =>
      travelling.push({
        pass,
        lose: () => fail(new AxiosError("Network Error")),
      }),
    );
  const take = (index) => travelling.splice(index % travelling.length, 1)[0];

  return {
    http: {
      getUri: api.http.getUri,
      request: async (request) => {
        await travel();
        const answer = await api.http.request(request);
        await travel();
        return answer;
      },
    },
    pass: (index) => take(index)?.pass(),
    lose: (index) => take(index)?.lose(),
    isQuiet: () => travelling.length === 0,
    /** A killed app hears nothing more. */
    cut: () => (travelling = []),
  };
};
