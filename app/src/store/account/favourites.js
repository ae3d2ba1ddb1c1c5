import { createSelector, createSlice, original } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { addEndpoints } from "../api";
import readBetweenWrites from "../queue/readBetweenWrites";
import { enqueue, selectWaitingWrites, writeSent } from "../queue/writes";
import { accountLeft, selectToken } from "./session";

export const { favourites: favouritesEndpoint } = addEndpoints([], (build) => ({
  favourites: build.query({
    queryFn: readBetweenWrites({ url: "/favourites" }),
  }),
})).endpoints;

export const favouriteKey = (venueId) => `favourite ${venueId}`;

// A distance would be wrong by the next time the favourite is shown.
export const setFavourite = ({ distanceMeters, ...venue }, isWanted) =>
  enqueue({
    key: favouriteKey(venue.id),
    request: {
      method: isWanted ? "PUT" : "DELETE",
      url: `/favourites/${encodeURIComponent(venue.id)}`,
    },
    favourite: {
      venueId: venue.id,
      createdAt: new Date().toISOString(),
      venue,
    },
  });

const applyWrite = (byVenueId, { favourite, request }) => {
  if (!favourite) return;
  if (request.method === "PUT") byVenueId[favourite.venueId] ??= favourite;
  else delete byVenueId[favourite.venueId];
};

/** What the server is known to hold. Waiting writes are laid over it, so a refused one undoes itself. */
const favourites = createSlice({
  name: "favourites",
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => ({}))
      .addCase(writeSent, (state, { payload }) =>
        applyWrite(state, payload.write),
      )
      .addMatcher(favouritesEndpoint.matchFulfilled, (state, { payload }) =>
        copyWithStructuralSharing(
          original(state),
          Object.fromEntries(
            payload.favourites.map((favourite) => [
              favourite.venueId,
              favourite,
            ]),
          ),
        ),
      ),
});

const selectByVenueId = createSelector(
  [
    favourites.selectSlice,
    selectWaitingWrites,
    (state) => Boolean(selectToken(state)),
  ],
  (known, writes, isSignedIn) => {
    const byVenueId = isSignedIn ? { ...known } : {};
    for (const write of writes) applyWrite(byVenueId, write);
    return byVenueId;
  },
);

export const selectFavouriteVenue = (state, venueId) =>
  selectByVenueId(state)[venueId]?.venue;

/** Newest first. */
export const selectFavouriteVenues = createSelector(
  [selectByVenueId],
  (byVenueId) =>
    Object.values(byVenueId)
      .sort(
        (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
      )
      .map(({ venue }) => venue),
);

export default favourites;
