const TRAVEL = { walk: "walking", drive: "driving" };

/** Directions to a point. `mode` is walk, drive, or left to the maps app. */
export const appleMapsUrl = ({ lat, lng }, mode) =>
  `https://maps.apple.com/?daddr=${lat},${lng}${mode ? `&dirflg=${mode[0]}` : ""}`;

export const googleMapsUrl = ({ lat, lng }, mode) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}${mode ? `&travelmode=${TRAVEL[mode]}` : ""}`;
