import "leaflet/dist/leaflet.css";
import { layerGroup, map as createMap, polyline, tileLayer } from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTheme } from "../../theme/ThemeProvider";
import { leafletPin } from "./leafletPin";
import { boundsOf, herePin, PATH } from "./shapes";

const MAX_ZOOM = 20;
const FRAME = { position: "absolute", inset: 0, zIndex: 0, background: "none" };

export const hasPlatformKey = () => true;

const show = (map, layer) => {
  layer.addTo(map);
  return () => void layer.remove();
};

const Layers = ({
  map,
  tileUrl,
  pins,
  paths,
  fit,
  fitKey,
  here,
  onPinPress,
  onViewChange,
}) => {
  const { colours } = useTheme();
  const isPressable = Boolean(onPinPress);
  const press = useEffectEvent((pin) => onPinPress(pin));
  const reportView = useEffectEvent(() => {
    const view = map.getBounds();
    onViewChange?.({
      west: view.getWest(),
      south: view.getSouth(),
      east: view.getEast(),
      north: view.getNorth(),
      zoom: map.getZoom(),
    });
  });

  useEffect(() => {
    const onMoved = () => reportView();
    map.on("moveend", onMoved);
    return () => void map.off("moveend", onMoved);
  }, [map]);

  const { west, south, east, north } = boundsOf(fit);
  useEffect(() => {
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { padding: [32, 32], animate: false },
    );
  }, [map, west, south, east, north, fitKey]);

  useEffect(
    () => show(map, tileLayer(tileUrl, { maxZoom: MAX_ZOOM })),
    [map, tileUrl],
  );

  useEffect(() => {
    const lines = paths.map(({ points, dashed, tone = "brand" }) =>
      polyline(points, {
        color: colours[tone],
        weight: PATH.width,
        dashArray: dashed ? PATH.dashes : null,
        interactive: false,
      }),
    );
    return show(map, layerGroup(lines));
  }, [map, paths, colours]);

  useEffect(() => {
    const markers = pins.map((pin) =>
      leafletPin(pin, colours, isPressable).on("click keypress", () =>
        press(pin),
      ),
    );
    if (here) markers.unshift(leafletPin(herePin(here), colours, false));
    return show(map, layerGroup(markers));
  }, [map, pins, here, colours, isPressable]);

  return null;
};

const TileMap = (props) => {
  const [map, setMap] = useState(null);
  const attach = useCallback((element) => {
    // An unfinished zoom animation throws once the map is removed.
    const created = createMap(element, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      maxZoom: MAX_ZOOM,
    });
    // A screen under another has no size, and must keep its view.
    const resizes = new ResizeObserver(
      () => element.clientWidth > 0 && created.invalidateSize(),
    );
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  return (
    <div ref={attach} role="group" aria-label="Map" style={FRAME}>
      {map && <Layers map={map} {...props} />}
    </div>
  );
};

export default TileMap;
