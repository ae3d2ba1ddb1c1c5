import { openStateAt } from "@morselway/rules/venues/hours";
import { WHEEL_SIZE } from "@morselway/rules/wheel";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectFavouriteVenues } from "../../../store/account/favourites";
import { loadedRows } from "../../../store/api";
import { useChat } from "../../../store/assistant/chat";
import { selectSearch } from "../../../store/discovery/filters";
import { useNearbyInfiniteQuery } from "../../../store/discovery/venuesApi";

// A long list starts the wheel with fewer, leaving room to add. Shut places come last.
const FROM_A_LONG_LIST = 6;

const startersFrom = (offered) => {
  if (offered.length <= WHEEL_SIZE.max) return offered;
  const now = new Date();
  const isShut = (venue) => openStateAt(venue, now).state === "closed";
  return [
    ...offered.filter((venue) => !isShut(venue)),
    ...offered.filter(isShut),
  ].slice(0, FROM_A_LONG_LIST);
};

const suggestedIn = (messages = [], replyId) => {
  const replies = messages.filter(({ venues }) => venues.length > 0);
  return (
    (replies.find(({ id }) => id === replyId) ?? replies.at(-1))?.venues ?? []
  );
};

/** What a `source` has on offer, and the `venues` on its wheel. Each source keeps its own changes. */
const useCandidates = (source, replyId) => {
  const results = useNearbyInfiniteQuery(useSelector(selectSearch));
  const favourites = useSelector(selectFavouriteVenues);
  const chat = useChat();
  const [changed, setChanged] = useState({});

  const { all, query } = {
    results: { all: loadedRows(results, "venues"), query: results },
    favourites: { all: favourites },
    suggestions: { all: suggestedIn(chat.currentData, replyId), query: chat },
  }[source];
  const offered = all.filter(({ status }) => status === "open");
  const isAwaited =
    query && !query.isUninitialized && !query.currentData && !changed[source];

  return {
    offered,
    venues: changed[source] ?? startersFrom(offered),
    setVenues: (venues) => setChanged({ ...changed, [source]: venues }),
    awaitedQuery: isAwaited ? query : null,
  };
};

export default useCandidates;
