import { APP_SCHEME } from "@morselway/rules/links";
import { appleMapsUrl, googleMapsUrl } from "@morselway/rules/mapLinks";
import { html } from "../http/markup.js";

/** What chat apps and social sites show of a link. `path` and `imagePath` are on our server. */
export const previewTags = (
  { PUBLIC_URL },
  { title, description, path, imagePath },
) => html`
  <meta name="description" content="${description}" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="Morselway" />
  <meta property="og:title" content="${title}" />
  <meta property="og:description" content="${description}" />
  <meta property="og:url" content="${PUBLIC_URL + path}" />
  ${imagePath && html`<meta property="og:image" content="${PUBLIC_URL + imagePath}" />`}
  <meta
    name="twitter:card"
    content="${imagePath ? "summary_large_image" : "summary"}"
  />
  <link rel="canonical" href="${PUBLIC_URL + path}" />
`;

// A phone doesn't hand a link to the app from a page on the same site, hence the scheme.
export const openInApp = (appPath) => html`
  <nav class="pair" aria-label="Open">
    <a class="button" href="${APP_SCHEME}:/${appPath}">Open in Morselway</a>
    <a class="button secondary" href="${appPath}">Use the web app</a>
  </nav>
`;

export const mapLinks = (destination, mode) => html`
  <p class="links">
    <a href="${appleMapsUrl(destination, mode)}">Apple Maps</a>
    <a href="${googleMapsUrl(destination, mode)}">Google Maps</a>
  </p>
`;

export const pills = (labels) =>
  labels.length > 0 &&
  html`<ul class="pills">
    ${labels.map((label) => html`<li>${label}</li>`)}
  </ul>`;

export const creditsLine = (credits) => {
  const links = [...new Map(credits.map(({ text, url }) => [text, url]))].map(
    ([text, url]) =>
      /^https?:/.test(url)
        ? html`<a href="${url}">${text}</a>`
        : html`<span>${text}</span>`,
  );
  return links.length > 0 && html`<p class="links credits">${links}</p>`;
};
