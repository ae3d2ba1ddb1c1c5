import { html } from "../http/markup.js";
import { appLinkFiles, appLinkSettings } from "./appLinks.js";
import { sendPage } from "./page.js";
import { routePages } from "./routePage.js";
import { venuePages } from "./venuePage.js";

const explainDeadLink = (error, request, reply) => {
  if (error.status !== 404) throw error;
  return sendPage(reply.code(404), {
    title: "This link leads nowhere",
    body: html`<div class="card">
      <p>${error.message}</p>
      <a class="button" href="/">Find places near you</a>
    </div>`,
  });
};

const sharedPages = (site, context) => {
  site.setErrorHandler(explainDeadLink);
  routePages(site, context);
  venuePages(site, context);
};

export default {
  settings: appLinkSettings,
  pages: [sharedPages, appLinkFiles],
};
