import { addEndpoints } from "../api";
import { userChanged } from "./session";

// The server answers once the mail server has.
export const MAIL_TIMEOUT_MS = 30_000;

const keepUser = (data, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(
    (answer) => dispatch(userChanged(answer.data)),
    // The form shows the refusal.
    () => {},
  );

export const {
  useAskAddressCodeMutation,
  useChangeEmailMutation,
  useRenameMutation,
} = addEndpoints([], (build) => ({
  rename: build.mutation({
    query: (data) => ({ method: "PATCH", url: "/me", data }),
    onQueryStarted: keepUser,
  }),
  askAddressCode: build.mutation({
    query: (data) => ({
      method: "POST",
      url: "/me/email-code",
      data,
      timeout: MAIL_TIMEOUT_MS,
    }),
  }),
  changeEmail: build.mutation({
    query: (data) => ({ method: "PUT", url: "/me/email", data }),
    onQueryStarted: keepUser,
  }),
}));
