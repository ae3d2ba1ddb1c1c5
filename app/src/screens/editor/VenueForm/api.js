import { addEndpoints } from "../../../store/api";

const urlOf = (id) => `/editor/venues/${encodeURIComponent(id)}`;

export const { useEditorsVenueQuery, useSaveVenueMutation } = addEndpoints(
  ["Venue"],
  (build) => ({
    editorsVenue: build.query({
      query: (id) => ({ url: urlOf(id) }),
      // A form must start from the venue as it is now.
      keepUnusedDataFor: 0,
    }),
    saveVenue: build.mutation({
      query: ({ id, data }) =>
        id
          ? { method: "patch", url: urlOf(id), data }
          : { method: "post", url: "/editor/venues", data },
      invalidatesTags: (saved) => (saved ? ["Venue"] : []),
    }),
  }),
);
