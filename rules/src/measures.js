/** "680 m", "2.1 km" or "1,250 km". */
export const formatDistance = (meters) => {
  const nearestTen = Math.round(meters / 10) * 10;
  if (nearestTen < 1000) return `${nearestTen || Math.round(meters)} m`;
  const kilometres = Math.round(meters / 100) / 10;
  return `${kilometres < 100 ? kilometres : Math.round(kilometres).toLocaleString("en")} km`;
};

export const wholeMinutes = (seconds) =>
  seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;

/** "9 min", "2 h" or "5 h 12 min". */
export const formatDuration = (seconds) => {
  const total = wholeMinutes(seconds);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};
