import { addEndpoints } from "../../../store/api";

export const { useDeleteAccountMutation } = addEndpoints([], (build) => ({
  deleteAccount: build.mutation({
    query: () => ({ method: "DELETE", url: "/me" }),
  }),
}));
