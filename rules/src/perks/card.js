export const CARD_REFRESH_SECONDS = 60;
export const CARD_VALID_SECONDS = 120;

export const CARD_TOKEN_PREFIX = "MW1-";

const CARD_TOKEN = new RegExp(`^${CARD_TOKEN_PREFIX}[\\w-]{56}$`);

/** The shape alone. The scanner asks this first, so other people's QR codes never leave the phone. */
export const looksLikeCardToken = (text) => CARD_TOKEN.test(text);

export const isCardExpired = (ageMs) => ageMs > CARD_VALID_SECONDS * 1000;

export const NOT_OUR_CODE = {
  code: "not_our_code",
  message: "Ask the guest to open the Card tab in Morselway.",
};

/** The part that all of one member's tokens start with: their id. */
export const cardHolderOf = (token) =>
  token.slice(0, CARD_TOKEN_PREFIX.length + 21);
