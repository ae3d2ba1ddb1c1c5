import { html } from "../../http/markup.js";

// Mail programs drop style sheets, so every style is inline.
const STYLES = {
  page: "margin:0;padding:24px 12px;background:#f4f5fa;color:#232b55;font:16px/1.5 -apple-system,Segoe UI,Roboto,Arial,sans-serif",
  card: "max-width:440px;margin:auto;border-radius:16px;overflow:hidden;background:#fff",
  brand:
    "padding:20px 24px;background:#4353d9;background-image:linear-gradient(90deg,#4353d9,#0f76b8);color:#fff;font-size:20px;font-weight:700",
  code: "padding:14px;border-radius:12px;background:#f4f5fa;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center",
  button:
    "display:block;padding:14px;border-radius:12px;background:#4353d9;color:#fff;font-weight:700;text-align:center;text-decoration:none",
  note: "margin-bottom:0;color:#5b6280;font-size:14px",
};

const asHtml = ({ heading, intro, code, action, note }) => html`
  <!doctype html>
  <html lang="en">
    <body style="${STYLES.page}">
      <div style="${STYLES.card}">
        <div style="${STYLES.brand}">Morselway</div>
        <div style="padding:24px">
          <h1 style="margin:0;font-size:22px">${heading}</h1>
          <p>${intro}</p>
          ${code && html`<p style="${STYLES.code}">${code}</p>`}
          ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
          <p style="${STYLES.note}">${note}</p>
        </div>
      </div>
    </body>
  </html>
`;

const asText = ({ heading, intro, code, action, note }) =>
  [heading, intro, code, action && `${action.label}:\n${action.url}`, note]
    .filter(Boolean)
    .join("\n\n");

export const layOutMail = ({ subject, ...content }) => ({
  subject,
  text: asText(content),
  html: String(asHtml(content)),
});
