import { appPaths, sharedPaths } from "@morselway/rules/links";
import { joinFacts } from "@morselway/rules/routes/wording";
import {
  describeOpenState,
  describeWeek,
} from "@morselway/rules/venues/hoursText";
import { ATMOSPHERES, describeTag } from "@morselway/rules/venues/vocabulary";
import {
  appRatingText,
  externalRatingText,
  kindOrCuisine,
  priceSigns,
} from "@morselway/rules/venueWording";
import { html } from "../http/markup.js";
import { readVenue } from "../venues/read.js";
import { sendPage, stylesheet } from "./page.js";
import {
  creditsLine,
  mapLinks,
  openInApp,
  pills,
  previewTags,
} from "./parts.js";

const STYLES = ["parts", "venue"].map(stylesheet);

const rating = (stars, text, tone) => html`
  <p class="rating ${stars !== null && tone}">
    ${stars !== null && html`<b>★ ${stars.toFixed(1)}</b>`} ${text}
  </p>
`;

const overviewCard = (venue) => html`
  <section class="card" aria-label="Overview">
    ${venue.photoRefs.length > 0 && html`<img class="photo" src="${venue.photoRefs[0]}" alt="" />`}
    <div class="pair">
      ${rating(venue.appRating, appRatingText(venue), "verified")}
      ${rating(venue.externalRating, externalRatingText(venue))}
    </div>
    ${pills([
      ...venue.tags.map((tag) => describeTag(venue, tag)),
      ...venue.atmosphere.map((id) => ATMOSPHERES[id]),
    ])}
  </section>
`;

const hoursCard = (venue, now) => {
  const { state, label, detail } = describeOpenState(venue, now);
  const week = venue.status === "open" && describeWeek(venue, now);
  const day = ({ weekday, times }) =>
    html`<dt>${weekday}</dt>
      <dd>${times.join(", ")}</dd>`;
  return html`
    <section class="card">
      <h2>Opening hours</h2>
      <p><b class="${state}">${label}</b> ${detail && `· ${detail}`}</p>
      ${week && html`<dl class="week">${week.map(day)}</dl>`}
    </section>
  `;
};

const directionsCard = (venue) => html`
  <section class="card">
    <h2>Getting there</h2>
    <b>${venue.address ?? joinFacts(venue.district, venue.city)}</b>
    ${mapLinks(venue)}
  </section>
`;

const photoCredits = ({ photoCredits: [authors = []] }) =>
  authors.map(({ text, url }) => ({ text: `Photo: ${text}`, url }));

const venuePage = ({ settings, now }, venue) => {
  const subtitle = joinFacts(
    kindOrCuisine(venue),
    priceSigns(venue),
    venue.district ?? venue.city,
  );
  return {
    title: venue.name,
    subtitle,
    indexable: true,
    styles: STYLES,
    head: previewTags(settings, {
      title: venue.name,
      description: joinFacts(
        subtitle,
        venue.appRating &&
          `${venue.appRating.toFixed(1)} from ${appRatingText(venue)}`,
      ),
      path: sharedPaths.venue(venue.id),
      imagePath: venue.photoRefs[0],
    }),
    body: html`
      ${overviewCard(venue)}
      ${venue.perk && html`<p class="perk">Member perk: ${venue.perk}</p>`}
      ${openInApp(appPaths.venue(venue.id))} ${hoursCard(venue, now())}
      ${directionsCard(venue)}
      ${creditsLine([...venue.credits, ...photoCredits(venue)])}
    `,
  };
};

export const venuePages = (site, context) => {
  site.get("/venue/:id", async ({ params }, reply) =>
    sendPage(reply, venuePage(context, await readVenue(context, params.id))),
  );
};
