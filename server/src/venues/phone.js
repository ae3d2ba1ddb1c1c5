const TELLING_DIGITS = 7;

/** The end of a phone number, which is the same with or without its country and area codes. */
export const phoneEndingOf = ({ phone }) => {
  const digits = phone?.split(";")[0].replace(/\D/g, "") ?? "";
  return digits.length < TELLING_DIGITS ? null : digits.slice(-TELLING_DIGITS);
};
