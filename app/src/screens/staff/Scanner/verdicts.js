const REFUSALS = {
  code_expired: { title: "Code expired", icon: "hourglass", fill: "perk" },
  code_used: { title: "Already used", icon: "close-circle", fill: "danger" },
  limit_reached: {
    title: "Limit reached today",
    icon: "calendar",
    fill: "violet",
  },
  perk_paused: { title: "Perk paused", icon: "pause-circle", fill: "sky" },
  not_our_code: {
    title: "Not a Morselway card",
    icon: "help-circle",
    fill: "brand",
  },
  offline: { title: "No connection", icon: "cloud-offline", fill: "muted" },
};

const OTHER_REFUSAL = {
  title: "That didn't work",
  icon: "alert-circle",
  fill: "muted",
};

const UNCONFIRMED =
  "The perk isn't confirmed yet. Try again: it can't count twice.";

/** What to tell the staff about a scan, once there is something to tell. */
export const verdictOn = ({ step, offer, error, held }) => {
  if (step === "refused")
    return {
      ...(REFUSALS[error.code] ?? OTHER_REFUSAL),
      text: held ? UNCONFIRMED : error.message,
    };
  if (step === "eligible")
    return { title: offer.displayName, text: offer.perkText };
  if (step === "redeemed")
    return {
      title: "Redeemed",
      icon: "checkmark-circle",
      fill: "verified",
      text: `${offer.displayName} · ${offer.perkText}`,
    };
  return null;
};
