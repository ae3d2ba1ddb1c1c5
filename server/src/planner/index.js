import { plan, planInput } from "@morselway/rules/planner/schemas";
import { spend } from "../system/rateLimit.js";
import { planDay } from "./plan.js";

const PLANS_AN_HOUR = {
  name: "plans",
  max: 300,
  seconds: 60 * 60,
  message: "That's a lot of plans. Try again in an hour.",
};

export default {
  endpoints: (api, context) => {
    api.post(
      "/plans",
      {
        config: { access: "diner" },
        schema: {
          summary: "Draft a route for an outing. Nothing is stored",
          body: planInput,
          response: { 200: plan },
        },
      },
      async ({ user, body }) => {
        await spend(context, PLANS_AN_HOUR, user.id);
        return planDay(context, user.id, body);
      },
    );
  },
};
