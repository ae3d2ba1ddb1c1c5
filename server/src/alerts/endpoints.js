import {
  alertAnswer,
  alertQuery,
  alertSubscription,
} from "@morselway/rules/perks/alerts";
import { readAlert, saveSubscription } from "./memberAlerts.js";

export const alertEndpoints = (api, context) => {
  api.put(
    "/alerts/subscription",
    {
      config: { access: "diner" },
      schema: {
        summary: "Turn member alerts on or off",
        body: alertSubscription,
        response: { 200: alertSubscription },
      },
    },
    ({ user, body }) => saveSubscription(context, user.id, body),
  );

  api.get(
    "/alerts",
    {
      config: { access: "diner" },
      schema: {
        summary: "One alert for the businesses that joined since the cursor",
        querystring: alertQuery,
        response: { 200: alertAnswer },
      },
    },
    async ({ user, query }) => ({
      ...(await readAlert(context, user, query.cursor)),
      memberAlerts: user.memberAlerts,
    }),
  );
};
