import { API_BASE } from "@morselway/rules/links";
import QRCode from "qrcode";
import { TEST_CARD_PATH } from "../perks/testCardPage.js";
import { TEST_LOGINS } from "../seed/accounts.js";
import { TOWN } from "../town/town.js";

const table = (rows) =>
  rows
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label.padEnd(15)}${value}`)
    .join("\n");

const phoneInvitation = async (appUrl) => {
  const link = appUrl.replace("http:", "exp:");
  const code = await QRCode.toString(link, { type: "terminal", small: true });
  return `Scan this with a phone that has Expo Go, or open ${link}\n${code}Anyone on this network can open the mailbox, and so sign in.`;
};

/** What `npm run dev` prints once everything answers. */
export const welcome = async ({
  appUrl,
  serverUrl,
  toolsUrl,
  adminPrefix,
  phone,
}) =>
  [
    `\nMorselway is running in ${TOWN.name}, a fictional town at ${TOWN.centre.lat}, ${TOWN.centre.lng}.`,
    table([
      ["App", appUrl && `${appUrl}  (the first load takes a minute or two)`],
      ["API", serverUrl + API_BASE],
      ["Mailbox", `${toolsUrl}/mailbox`],
      ["Receipt maker", `${toolsUrl}/receipts`],
      ["Try a perk", serverUrl + TEST_CARD_PATH],
    ]),
    "Test logins. Their codes arrive in the mailbox, as do any other address's:",
    table(
      Object.entries(TEST_LOGINS).map(([role, { email }]) => [role, email]),
    ),
    `To add a real city from an OpenStreetMap extract:\n  ${adminPrefix}npm run admin -- import-city FILE --name Aachen --country DE`,
    phone && appUrl
      ? await phoneInvitation(appUrl)
      : "To try it on a phone: npm run dev -- --phone",
    "Ctrl-C stops everything.\n",
  ].join("\n\n");
