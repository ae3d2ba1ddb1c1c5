const GOOGLE = {
  issuers: ["https://accounts.google.com", "accounts.google.com"],
  authorize: "https://accounts.google.com/o/oauth2/v2/auth",
  token: "https://oauth2.googleapis.com/token",
  keys: "https://www.googleapis.com/oauth2/v3/certs",
};

export const describeGoogle = (settings, addresses = GOOGLE) => ({
  addresses,
  clientId: settings.GOOGLE_CLIENT_ID,
  clientSecret: async () => settings.GOOGLE_CLIENT_SECRET,
  authorizeWith: { scope: "openid email", prompt: "select_account" },
  // Any other address was verified once, and may have changed hands since.
  vouchesFor: (email, claims) =>
    email.endsWith("@gmail.com") || Boolean(claims.hd),
});
