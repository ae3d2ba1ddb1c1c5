/** The fictional town. On a real map its centre is open sea, so it covers no real business. */
export const TOWN = {
  name: "Port Merrow",
  country: "IE",
  centre: { lat: 51.98, lng: -7.15 },
};
