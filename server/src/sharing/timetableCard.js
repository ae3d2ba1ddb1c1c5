import { sharedPaths } from "@morselway/rules/links";
import { formatDistance } from "@morselway/rules/measures";
import { weekFrom } from "@morselway/rules/routes/timetable";
import {
  dayName,
  describeLeg,
  describeStop,
} from "@morselway/rules/routes/wording";
import { html } from "../http/markup.js";
import { mapLinks } from "./parts.js";

const startForm = (start) => html`
  <form class="start" action="#timetable">
    <label
      >Day
      <select name="date">
        ${weekFrom(start.today).map((date) => html`<option value="${date}" ${date === start.date && "selected"}>${dayName(date, start.today)}</option>`)}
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
      ${describeLeg(leg)}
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

const stopRow = (stop) => html`
  <div class="stop ${stop.problem && "spoilt"}">
    <span class="time">${stop.arrivalTime}</span>
    <span class="number">${stop.order + 1}</span>
    <a href="${sharedPaths.venue(stop.venue.id)}">
      <b>${stop.venue.name}</b>
      <span class="quiet">${describeStop(stop)}</span>
      ${stop.problem && html`<strong>${stop.problem.text}</strong>`}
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
