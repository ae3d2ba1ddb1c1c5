const KEY = "morselway.session";

// Browsers have no keychain. The server's content security policy keeps foreign scripts out.
export default {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
