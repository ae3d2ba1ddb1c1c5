import { divIcon, marker } from "leaflet";
import { pinLook } from "./shapes";

const TARGET = 44;

/** A Leaflet marker. It is built from elements, so a name can never become markup. */
export const leafletPin = (pin, colours, isInteractive) => {
  const { diameter, fill, outline } = pinLook(pin, colours);
  const disc = document.createElement("div");
  disc.textContent = pin.text ?? "";
  disc.role = "img";
  disc.ariaLabel = pin.title;
  Object.assign(disc.style, {
    display: "grid",
    placeContent: "center",
    boxSizing: "border-box",
    width: `${diameter}px`,
    height: `${diameter}px`,
    margin: `${(TARGET - diameter) / 2}px`,
    border: `${outline}px solid white`,
    borderRadius: "50%",
    background: fill,
    boxShadow: `0 1px 4px ${colours.glass}`,
    color: "white",
    font: "700 13px -apple-system, Roboto, Arial, sans-serif",
  });

  return marker([pin.lat, pin.lng], {
    icon: divIcon({ html: disc, className: "", iconSize: [TARGET, TARGET] }),
    interactive: isInteractive,
    keyboard: isInteractive,
    zIndexOffset: (isInteractive ? 1000 : 0) + (pin.large ? 1000 : 0),
  });
};
