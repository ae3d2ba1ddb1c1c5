const mapboxStyle = (style, token) =>
  `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${token}`;

export const mapboxTiles = ({ MAPBOX_TOKEN, MAPBOX_LOGO_URL }) => ({
  light: mapboxStyle("streets-v12", MAPBOX_TOKEN),
  dark: mapboxStyle("dark-v11", MAPBOX_TOKEN),
  logoUrl: MAPBOX_LOGO_URL,
  credits: [
    { text: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
    { text: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
    { text: "Improve this map", url: "https://www.mapbox.com/map-feedback/" },
  ],
});
