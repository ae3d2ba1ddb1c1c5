import { spellings } from "@morselway/rules/fold";

// It has to fit in an index row.
const MAX_BYTES = 600;

/** What a `search_text` column holds: each word of these texts, in each way to type it. */
export const toSearchText = (texts) => {
  const words = texts
    .filter(Boolean)
    .flatMap(spellings)
    .flatMap((text) => text.split(" "));
  return Buffer.from([...new Set(words)].join(" ")).toString(
    "utf8",
    0,
    MAX_BYTES,
  );
};

/** People write "and" where a sign has "&", and end a search like a sentence. */
const wordsToFind = (text) => {
  const words = text
    .replace(/[?!]+$/, "")
    .split(" ")
    .filter((word) => !["", "and", "&", "+"].includes(word));
  return words.length > 0 ? words : [text];
};

/** SQL: `search_text` holds every word of `q`. */
export const holdsWords = (q, bind) => {
  const holds = (word) => `strpos(search_text, ${bind(word)}) > 0`;
  const ways = spellings(q).map((text) =>
    wordsToFind(text).map(holds).join(" and "),
  );
  return `(${ways.join(" or ")})`;
};
