import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { html } from "../http/markup.js";

/** Styles travel inside the page, so it needs one request. The policy admits them by their hash. */
export const stylesheet = (name) => {
  const css = readFileSync(
    new URL(`styles/${name}.css`, import.meta.url),
    "utf8",
  );
  return {
    element: html([`<style>${css}</style>`]),
    hash: `'sha256-${createHash("sha256").update(css).digest("base64")}'`,
  };
};

const PAGE_STYLES = stylesheet("page");

const policyFor = (sheets) =>
  [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "img-src 'self'",
    `style-src ${sheets.map(({ hash }) => hash).join(" ")}`,
  ].join("; ");

/**
 * Answers with a page that runs no script. `title` and `subtitle` head it; `head` and `body` are
 * `html` templates, which may use the classes `card`, `button`, `button secondary` and `quiet`.
 */
export const sendPage = (
  reply,
  { title, subtitle, head, body, styles = [], indexable = false },
) => {
  const sheets = [PAGE_STYLES, ...styles];
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#4353d9" />
        ${!indexable && html`<meta name="robots" content="noindex" />`}
        <title>${title} · Morselway</title>
        ${head} ${sheets.map(({ element }) => element)}
      </head>
      <body>
        <header>
          <div>
            <a href="/">Morselway</a>
            <h1 dir="auto">${title}</h1>
            ${subtitle && html`<p>${subtitle}</p>`}
          </div>
        </header>
        <main>${body}</main>
        <footer>Places to eat, rated by people who paid the bill.</footer>
      </body>
    </html>`;
  return reply
    .header("content-security-policy", policyFor(sheets))
    .header("cache-control", "no-store")
    .type("text/html; charset=utf-8")
    .send(String(page));
};
