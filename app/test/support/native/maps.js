jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const animateToRegion = jest.fn();

  const NativeMap = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return createElement(View, { testID: "map", ...props });
  };
  const part = (testID) => {
    const Part = (props) => createElement(View, { testID, ...props });
    return Part;
  };
  return {
    __esModule: true,
    default: NativeMap,
    Marker: part("map-pin"),
    Polyline: part("map-path"),
    UrlTile: part("map-tiles"),
    animateToRegion,
  };
});
