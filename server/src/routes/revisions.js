import { createHash } from "node:crypto";
import { TITLE_LENGTH, VISIBILITIES } from "@morselway/rules/routes/vocabulary";

const CONTENT = [
  "title",
  "theme",
  "district",
  "mode",
  "visibility",
  "startTime",
  "stops",
  "venueId",
  "stayMinutes",
];
const SAVES_REMEMBERED = 20;
const OTHER_VERSION = " (other version)";

const digest = (...parts) =>
  createHash("sha256")
    .update(JSON.stringify(parts, CONTENT))
    .digest("hex")
    .slice(0, 32);

const saveDigest = (edit) => digest(edit, edit.revision ?? 0, edit.chainId);

/** Whether an edit "applies" to the stored route, is a "repeat" of what it holds, or is a "conflict". */
export const judgeEdit = (edit, stored) => {
  const savedBefore = stored.recentSaves.indexOf(saveDigest(edit));
  if (savedBefore === 0 || digest(edit) === digest(stored)) return "repeat";
  const sawLatest =
    edit.revision === stored.revision ||
    (edit.chainId && edit.chainId === stored.lastChainId);
  if (sawLatest) return "applies";
  return savedBefore > 0 ? "repeat" : "conflict";
};

/** What `judgeEdit` will need to know once this edit is stored with this visibility. */
export const nextRevision = (edit, stored, visibility) => {
  // A route brought back after deletion counts on, so that no number means two versions.
  const revision = (stored?.revision ?? edit.revision ?? 0) + 1;
  return {
    revision,
    visibilityRevision:
      visibility === stored?.visibility ? stored.visibilityRevision : revision,
    lastChainId: edit.chainId ?? null,
    recentSaves: [saveDigest(edit), ...(stored?.recentSaves ?? [])].slice(
      0,
      SAVES_REMEMBERED,
    ),
  };
};

/** Whether a conflicting edit set out to hide the route, rather than missed that it was shared since. */
export const narrowsVisibility = (edit, stored) => {
  const reach = ({ visibility }) =>
    Object.keys(VISIBILITIES).indexOf(visibility);
  return (
    edit.revision >= stored.visibilityRevision && reach(edit) < reach(stored)
  );
};

/** A conflicting edit as a private route of its own. A retry, or its chain's next edit, gets the same id. */
export const asOtherVersion = (user, id, edit) => ({
  id: digest(user.id, id, edit.revision ?? 0, edit.chainId ?? edit).replace(
    /(.{8})(.{4}).(.{3}).(.{3})/,
    "$1-$2-8$3-8$4-",
  ),
  edit: {
    ...edit,
    title:
      [...edit.title.replace(OTHER_VERSION, "")]
        .slice(0, TITLE_LENGTH.max - OTHER_VERSION.length)
        .join("")
        .trim() + OTHER_VERSION,
    visibility: "private",
    revision: null,
  },
});
