import { sharedPaths } from "@morselway/rules/links";
import { formatDistance, formatDuration } from "@morselway/rules/measures";
import { weekdayOf, WEEKDAYS } from "@morselway/rules/venues/clock";
import { KINDS } from "@morselway/rules/venues/vocabulary";
import { html } from "../http/markup.js";
import { joinFacts, mapLinks } from "./parts.js";

const dayName = (date, daysAhead) =>
  ["Today", "Tomorrow"][daysAhead] ?? WEEKDAYS[weekdayOf(date)];

const startForm = (start) => html`
  <form class="start" action="#timetable">
    <label
      >Day
      <select name="date">
        ${start.dates.map((date, ahead) => html`<option value="${date}" ${date === start.date && "selected"}>${dayName(date, ahead)}</option>`)}
      </select>
    </label>
    <label
      >Start <input type="time" name="time" value="${start.time}" required
    /></label>
    <button class="button secondary">Update</button>
  </form>
`;

const step = ({ text, meters }) =>
  html`<li>${text} <span>${meters > 0 && formatDistance(meters)}</span></li>`;

const legTo = ({ leg, venue }, mode) => html`
  <details class="leg">
    <summary>
      ${joinFacts(formatDistance(leg.meters), formatDuration(leg.seconds), leg.estimated && "estimated")}
      <b>Directions</b>
    </summary>
    ${
      leg.estimated
        ? html`<p>
            We have no streets for this leg, so it is measured as a straight
            line.
          </p>`
        : html`<ol>
            ${leg.steps.map(step)}
          </ol>`
    }
    ${mapLinks(venue, mode)}
  </details>
`;

const stopRow = ({
  venue,
  order,
  skipped,
  arrivalTime,
  stayMinutes,
  problem,
  hoursUnknown,
}) => html`
  <div class="stop ${problem && "spoilt"}">
    <span class="time">${arrivalTime}</span>
    <span class="number">${order + 1}</span>
    <a href="${sharedPaths.venue(venue.id)}">
      <b>${venue.name}</b>
      <span class="quiet"
        >${joinFacts(KINDS[venue.kind], !skipped && `stay ${formatDuration(stayMinutes * 60)}`, hoursUnknown && "hours unknown")}</span
      >
      ${problem && html`<strong>${problem.text}</strong>`}
    </a>
  </div>
`;

export const timetableCard = (timetable, mode, start) => html`
  <section class="card" id="timetable" aria-label="Timetable">
    ${startForm(start)}
    <ol>
      ${timetable.map((stop) => html`<li>${stop.leg && legTo(stop, mode)} ${stopRow(stop)}</li>`)}
    </ol>
  </section>
`;
