import {
  findOrCreateUser,
  grantEditor,
  renameUser,
} from "@morselway/server/accounts/users";

/** Ordinary accounts: they sign in with a code, which lands on the mailbox page. */
export const TEST_LOGINS = {
  diner: { email: "diner@morselway.test", displayName: "Dana Reyes" },
  staff: { email: "staff@morselway.test", displayName: "Sami Okafor" },
  editor: { email: "editor@morselway.test", displayName: "Edie Lindqvist" },
};

export const seedAccount = async (context, { email, displayName }) => {
  const { id } = await findOrCreateUser(context, email);
  return renameUser(context.db, id, displayName);
};

export const seedAccounts = async (context) => {
  for (const login of Object.values(TEST_LOGINS)) {
    await seedAccount(context, login);
  }
  await grantEditor(context, TEST_LOGINS.editor.email);
};
