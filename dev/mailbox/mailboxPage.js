import { html } from "@morselway/server/http/markup";

const SHOWN_MAILS = 20;

const mailCard = (mail, index) => html`
  <details ${index === 0 && "open"}>
    <summary>
      <strong>${mail.subject}</strong>
      <small>To ${mail.to} at ${mail.receivedAt.toLocaleTimeString()}</small>
    </summary>
    <iframe
      title="${mail.subject}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`<base target="_blank">${mail.html}`}"
    ></iframe>
  </details>
`;

const mailboxPage = (mails) => html`
  <!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Morselway mailbox</title>
    <style>
      body {
        max-width: 36rem;
        margin: auto;
        padding: 1rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        color: #232b55;
        background: #f4f5fa;
      }
      details {
        margin: 0.75rem 0;
        border-radius: 1rem;
        background: #fff;
      }
      summary {
        padding: 0.75rem 1rem;
        cursor: pointer;
      }
      small {
        display: block;
        color: #5b6280;
      }
      iframe {
        width: 100%;
        height: 32rem;
        border: 0;
      }
    </style>
    <h1>Mailbox</h1>
    <p>
      ${mails.length > 0 ? "Newest first." : "Empty. Ask the app for a code."}
      <a href="">Check for new mail</a>
    </p>
    ${mails.slice(-SHOWN_MAILS).reverse().map(mailCard)}
  </html>
`;

/** Adds /mailbox to a Fastify site. */
export const serveMailbox = (site, { mails }) =>
  site.get("/mailbox", async (request, reply) =>
    reply.type("text/html; charset=utf-8").send(String(mailboxPage(mails))),
  );
