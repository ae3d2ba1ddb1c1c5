import * as z from "zod";
import { venue, venueId } from "../venues/schemas.js";

// Phones keep every favourite for reading offline.
export const MAX_FAVOURITES = 500;

export const favouriteList = z.object({
  favourites: z.array(z.object({ venueId, createdAt: z.coerce.date(), venue })),
});
