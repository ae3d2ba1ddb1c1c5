// Letters that Unicode doesn't take apart into a base and an accent.
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ı: "i",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ς: "σ",
};

const SPELT_OUT = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** Text without case, accents or the punctuation that people leave out: "Lina’s Café" is "linas cafe". */
export const fold = (text) =>
  text
    .replace(/['‘’`´ʼ.\p{Cf}]/gu, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøıłđðþħς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[\s\p{Pd},;:/()"“”„«»]+/gu, " ")
    .trim();

/** The folded ways to type a text: "Döner" gives "doner" and "doener". */
export const spellings = (text) => {
  const speltOut = text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => SPELT_OUT[letter]);
  return [...new Set([fold(text), fold(speltOut)])];
};

/** A text's folded words, without any signs. */
export const wordsIn = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
