export const createCallers = async (server) => ({
  guest: server.guest,
  diner: await server.signIn(),
  otherDiner: await server.signIn(),
  staff: await server.signIn({ role: "staff" }),
  editor: await server.signIn({ role: "editor" }),
});
