import { RECEIPT_VALID_DAYS } from "@morselway/rules/receipts";
import { html } from "@morselway/server/http/markup";

const venueRow = ({ id, name, address }) => html`
  <li>
    <span><strong>${name}</strong><br />${address}</span>
    <button
      formaction="/receipts/receipt.jpg"
      name="venue"
      value="${id}"
      aria-label="Get a receipt from ${name}"
    >
      Get a receipt
    </button>
  </li>
`;

export const receiptMakerPage = ({ name, date, venues }) => html`
  <!doctype html>
  <html lang="en">
    <title>Morselway receipt maker</title>
    <meta name="viewport" content="width=device-width" />
    <style>
      html {
        background: #f4f5fa;
        color: #232b55;
        font: 1rem/1.5 system-ui;
      }
      form {
        margin: auto;
        max-width: 36rem;
        padding: 0.5rem;
      }
      ul {
        padding: 0;
      }
      li,
      search {
        align-items: end;
        display: flex;
        gap: 0.75rem;
        justify-content: space-between;
        margin: 0.75rem 0;
      }
      li {
        align-items: center;
        background: #fff;
        border-radius: 1rem;
        padding: 0.75rem 1rem;
      }
      label {
        display: grid;
        flex: 1;
        font-weight: 600;
      }
      input,
      button {
        border: 1px solid #5b6280;
        border-radius: 0.75rem;
        font: inherit;
        min-height: 44px;
        min-width: 0;
        padding: 0 1rem;
      }
      button {
        background: #4353d9;
        border: 0;
        color: #fff;
        cursor: pointer;
        flex: none;
      }
    </style>
    <form action="/receipts">
      <h1>Receipt maker</h1>
      <p>
        Get a receipt, then choose it when you write a review. Each one is new.
        One from the last ${RECEIPT_VALID_DAYS} days is verified by itself; an
        older one goes to the editors' desk.
      </p>
      <label
        >Date (leave empty for today)
        <input type="date" name="date" value="${date}"
      /></label>
      <search>
        <label>Venue <input type="search" name="name" value="${name}" /></label>
        <button>Find</button>
      </search>
      <ul>
        ${venues.map(venueRow)}
      </ul>
      ${venues.length === 0 && html`<p>No venue has that name. Try a part of it.</p>`}
    </form>
  </html>
`;
