// Noon on this device's clock, so that no time zone moves the day.
const inWords = (date, parts) =>
  new Date(`${date}T12:00:00`).toLocaleDateString("en-GB", parts);

/** "2027-02-10" is "10 February". */
export const formatDay = (date) =>
  inWords(date, { day: "numeric", month: "long" });

/** "2027-02" is "February 2027". */
export const formatMonth = (month) =>
  inWords(`${month}-01`, { month: "long", year: "numeric" });
