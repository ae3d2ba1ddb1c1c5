import escapeHtml from "escape-html";

class Markup extends String {}

const render = (value) => {
  if (Array.isArray(value)) return value.map(render).join("");
  if (value instanceof Markup) return value;
  return value === null || value === undefined || value === false
    ? ""
    : escapeHtml(value);
};

/** A template for HTML or XML in which every value is text, unless it is such a template itself. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));
