import { addMember, signInAsStaff } from "../../../test/support/perks.js";

export const createCallers = async (server) => ({
  guest: server.guest,
  diner: await server.signIn(),
  otherDiner: await server.signIn(),
  staff: await signInAsStaff(server, await addMember(server)),
  editor: await server.signIn({ role: "editor" }),
});
