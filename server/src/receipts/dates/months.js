import { plain } from "../print.js";

const LANGUAGES = "en de fr es it pt nl sv da nb pl tr ro id ms".split(" ");

const listNames = () =>
  LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, {
      month: "long",
      timeZone: "UTC",
    });
    return Array.from({ length: 12 }, (_, index) => ({
      name: plain(format.format(Date.UTC(2000, index))),
      month: index + 1,
    }));
  });

let names;

/** The month that a word names or abbreviates. "jui" is none: it could be juin or juillet. */
export const monthNamed = (word) => {
  names ??= listNames();
  const months = new Set(
    names.filter(({ name }) => name.startsWith(word)).map(({ month }) => month),
  );
  return months.size === 1 ? [...months][0] : null;
};
