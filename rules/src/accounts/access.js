/** Whether a user, or null for a guest, may reach an endpoint or a screen of each kind. */
export const MAY_ENTER = {
  guest: () => true,
  diner: (user) => user !== null,
  // An editor can be a business's staff too.
  staff: (user) => Boolean(user?.staffBusinessId),
  editor: (user) => user?.role === "editor",
};
