import { ATMOSPHERES, PREFERENCE_TAGS } from "../venues/vocabulary.js";

export const ASPECTS = { food: "Food", service: "Service", value: "Value" };

/** What a diner can vouch for. */
export const DINER_TAGS = { ...PREFERENCE_TAGS, ...ATMOSPHERES };
