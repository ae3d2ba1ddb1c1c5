import { addEndpoints } from "../../../store/api";

export const { useBlocksQuery, useUnblockMutation } = addEndpoints(
  ["Block"],
  (build) => ({
    blocks: build.query({
      query: () => ({ url: "/blocks" }),
      providesTags: ["Block"],
    }),
    unblock: build.mutation({
      query: (id) => ({ method: "delete", url: `/blocks/${id}` }),
      invalidatesTags: ["Block"],
    }),
  }),
);
