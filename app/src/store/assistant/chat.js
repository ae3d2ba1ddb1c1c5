import {
  KEPT_MESSAGES,
  LONGEST_ANSWER_SECONDS,
} from "@morselway/rules/assistant";
import { useSelector } from "react-redux";
import { selectUser } from "../account/session";
import { addEndpoints } from "../api";

const ANSWER_TIMEOUT_MS = (LONGEST_ANSWER_SECONDS + 5) * 1000;

/** Shows a write's result at once, without waiting for the chat to be read again. */
const changesChat = (change) => ({
  invalidatesTags: (result, error) => (error ? [] : ["Chat"]),
  onQueryStarted: (sent, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) =>
        dispatch(
          chatApi.util.updateQueryData("chat", undefined, (messages) =>
            change(messages, sent, data),
          ),
        ),
      // The screen that made the write shows its error.
      () => {},
    ),
});

const addExchange = (messages, { text }, reply) => {
  if (messages.some(({ id }) => id === reply.id)) return messages;
  const question = { id: `before ${reply.id}`, role: "user", text, venues: [] };
  return [...messages, question, reply].slice(-KEPT_MESSAGES);
};

const chatApi = addEndpoints(["Chat", "Venue"], (build) => ({
  chat: build.query({
    query: () => ({ url: "/assistant/messages" }),
    transformResponse: ({ messages }) => messages,
    providesTags: ["Chat", "Venue"],
  }),
  ask: build.mutation({
    query: (data) => ({
      method: "POST",
      url: "/assistant/questions",
      data,
      timeout: ANSWER_TIMEOUT_MS,
    }),
    ...changesChat(addExchange),
  }),
  clearChat: build.mutation({
    query: () => ({ method: "DELETE", url: "/assistant/messages" }),
    ...changesChat(() => []),
  }),
}));

export const { useAskMutation, useClearChatMutation } = chatApi;

/** The chat's query. A guest has no chat, so theirs never starts. */
export const useChat = () =>
  chatApi.useChatQuery(undefined, { skip: !useSelector(selectUser) });
