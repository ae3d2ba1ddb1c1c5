import { addEndpoints } from "../../../store/api";

const PLAN_TIMEOUT_MS = 20_000;

export const { usePlanMutation } = addEndpoints([], (build) => ({
  plan: build.mutation({
    query: (data) => ({
      method: "POST",
      url: "/plans",
      data,
      timeout: PLAN_TIMEOUT_MS,
    }),
  }),
}));
