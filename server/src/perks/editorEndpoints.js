import { emailInput } from "@morselway/rules/accounts/user";
import {
  businessChanges,
  businessPage,
  businessQuery,
  newBusinessInput,
  staffedBusiness,
} from "@morselway/rules/perks/businesses";
import * as z from "zod";
import {
  addBusiness,
  changeBusiness,
  listBusinesses,
  readBusiness,
} from "./businesses.js";
import { addStaff, removeStaff } from "./staff.js";

const oneBusiness = z.object({ id: z.uuid() });

const forEditors = (schema) => ({
  config: { access: "editor" },
  schema: { response: { 200: staffedBusiness }, ...schema },
});

export const editorEndpoints = (api, context) => {
  api.get(
    "/member-businesses",
    forEditors({
      summary: "Member businesses, newest first",
      querystring: businessQuery,
      response: { 200: businessPage },
    }),
    ({ query }) => listBusinesses(context, query),
  );

  api.post(
    "/member-businesses",
    forEditors({ summary: "Make a venue a member", body: newBusinessInput }),
    ({ body }) => addBusiness(context, body),
  );

  api.get(
    "/member-businesses/:id",
    forEditors({ summary: "A member and its staff", params: oneBusiness }),
    ({ params }) => readBusiness(context, params.id),
  );

  api.patch(
    "/member-businesses/:id",
    forEditors({
      summary: "Change, pause or resume a perk",
      params: oneBusiness,
      body: businessChanges,
    }),
    ({ params, body }) => changeBusiness(context, params.id, body),
  );

  api.post(
    "/member-businesses/:id/staff",
    forEditors({
      summary: "Let an e-mail address scan cards for a member",
      params: oneBusiness,
      body: emailInput,
    }),
    ({ params, body }) => addStaff(context, params.id, body.email),
  );

  api.delete(
    "/member-businesses/:id/staff/:userId",
    forEditors({
      summary: "Take someone off a member's staff",
      params: oneBusiness.extend({ userId: z.uuid() }),
    }),
    ({ params }) => removeStaff(context, params.id, params.userId),
  );
};
