const indigo = {
  50: "#ECEEFD",
  300: "#A9B3FF",
  600: "#4353D9",
  900: "#2A3170",
};
const sky = { 400: "#4DB5EC", 600: "#0F76B8" };
const green = { 50: "#E2F6EE", 300: "#6EDDB1", 700: "#0A7550", 900: "#12392F" };
const amber = {
  50: "#FFF3D6",
  300: "#F5C96B",
  500: "#B9770E",
  700: "#9A5B00",
  800: "#7D4A00",
  900: "#3E3015",
};
const red = { 50: "#FFF0F2", 300: "#FF97A8", 600: "#C62F4B", 900: "#4A1F2E" };
const violet = { 600: "#7B3FC4" };
const slate = {
  0: "#FFFFFF",
  50: "#F4F5FA",
  100: "#E6E8F2",
  200: "#D5D9E8",
  300: "#AEB4D1",
  400: "#848BAB",
  500: "#5B6280",
  600: "#3A4168",
  700: "#2A3052",
  800: "#232B55",
  900: "#1A1F3A",
  950: "#0F1226",
};

const fixed = {
  gradient: [indigo[600], sky[600]],
  edge: [indigo[600], sky[400]],
  white: slate[0],
  night: slate[800],
  glass: "rgba(15, 18, 38, 0.28)",
  scrim: [
    "rgba(10, 12, 28, 0.45)",
    "rgba(10, 12, 28, 0.25)",
    "rgba(10, 12, 28, 0)",
  ],
  backdrop: "rgba(10, 12, 28, 0.6)",
  // Fills that carry white text at 4.5:1, in light and dark.
  solid: {
    brand: indigo[600],
    sky: sky[600],
    verified: green[700],
    perk: amber[700],
    danger: red[600],
    violet: violet[600],
    muted: slate[500],
  },
  tiles: {
    herb: ["#3DB389", "#157F68"],
    roast: ["#E5A057", "#B5622D"],
    sea: ["#56A5E4", "#3463C5"],
    chilli: ["#F0805F", "#C6384B"],
    berry: ["#EE86B0", "#B8458A"],
    plum: ["#9470E0", "#5540B5"],
    saffron: ["#EDB43E", "#CC7218"],
  },
};

export const light = {
  ...fixed,
  page: slate[50],
  card: slate[0],
  line: slate[100],
  border: slate[200],
  control: slate[400],
  shadow: "rgba(35, 43, 85, 0.09)",
  ink: slate[800],
  muted: slate[500],
  brand: indigo[600],
  verified: green[700],
  perk: amber[800],
  danger: red[600],
  star: amber[500],
  tint: {
    brand: indigo[50],
    verified: green[50],
    perk: amber[50],
    danger: red[50],
    muted: slate[50],
  },
};

export const dark = {
  ...fixed,
  page: slate[950],
  card: slate[900],
  line: slate[700],
  border: slate[600],
  control: slate[400],
  shadow: "rgba(0, 0, 0, 0.35)",
  ink: slate[50],
  muted: slate[300],
  brand: indigo[300],
  verified: green[300],
  perk: amber[300],
  danger: red[300],
  star: amber[300],
  tint: {
    brand: indigo[900],
    verified: green[900],
    perk: amber[900],
    danger: red[900],
    muted: slate[700],
  },
};
