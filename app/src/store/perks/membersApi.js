import { addEndpoints, pagedBy } from "../api";

const MEMBERS = "/member-businesses";

const membersApi = addEndpoints(["Member", "Venue"], (build) => {
  const change = (method, toRequest) =>
    build.mutation({
      query: (input) => ({ method, ...toRequest(input) }),
      invalidatesTags: (saved) => (saved ? ["Member", "Venue"] : []),
    });
  return {
    members: build.infiniteQuery({
      ...pagedBy((q) => ({ url: MEMBERS, params: { q } })),
      providesTags: ["Member"],
    }),
    member: build.query({
      query: (id) => ({ url: `${MEMBERS}/${encodeURIComponent(id)}` }),
      providesTags: ["Member"],
    }),
    addMember: change("POST", (data) => ({ url: MEMBERS, data })),
    changeMember: change("PATCH", ({ id, ...data }) => ({
      url: `${MEMBERS}/${id}`,
      data,
    })),
    addStaff: change("POST", ({ id, ...data }) => ({
      url: `${MEMBERS}/${id}/staff`,
      data,
    })),
    removeStaff: change("DELETE", ({ id, userId }) => ({
      url: `${MEMBERS}/${id}/staff/${userId}`,
    })),
  };
});

export const {
  useAddMemberMutation,
  useAddStaffMutation,
  useChangeMemberMutation,
  useMemberQuery,
  useMembersInfiniteQuery,
  useRemoveStaffMutation,
} = membersApi;
