import { createApi } from "@reduxjs/toolkit/query/react";
import sendRequest from "./sendRequest";

/** The one API. Each screen's api.js adds its endpoints, whose `query` is an axios request. */
const api = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Adds endpoints, with the cache tags that they use. */
export const addEndpoints = (tags, endpoints) =>
  api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({ endpoints });

/** The options of an infinite query over a list that the server pages with `cursor` and `next`. */
export const pagedBy = (requestFor) => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  },
  query: ({ queryArg, pageParam }) => {
    const request = requestFor(queryArg);
    return { ...request, params: { ...request.params, cursor: pageParam } };
  },
});

/** The rows under `key` on every loaded page of such a query. */
export const loadedRows = (query, key) =>
  query.currentData?.pages.flatMap((page) => page[key]) ?? [];

export default api;
