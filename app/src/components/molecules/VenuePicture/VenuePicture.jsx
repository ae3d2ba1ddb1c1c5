import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import { useServices } from "../../../utils/services";
import Gradient from "../../atoms/Gradient/Gradient";
import Icon from "../../atoms/Icon/Icon";
import useStyles from "./styles";
import tileFor from "./tileFor";

/**
 * A venue's photo, over its cuisine's tile for when there is none or it fails to load.
 * A rounded square of `size` points, unless `style` shapes it.
 */
const VenuePicture = ({
  venue,
  photoRef = venue.photoRefs[0],
  size: points = 76,
  style,
}) => {
  const styles = useStyles();
  const { colours, size } = useTheme();
  const { serverUrl } = useServices();
  const { icon, gradient } = tileFor(venue);
  const square = {
    width: size(points),
    height: size(points),
    borderRadius: size(11),
  };
  return (
    <Gradient
      colours={colours.tiles[gradient]}
      direction="diagonal"
      style={[styles.tile, style ?? square]}
      aria-hidden
    >
      <Icon name={icon} tone="white" size={points * 0.44} />
      {photoRef && (
        <Image
          source={serverUrl + photoRef}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Gradient>
  );
};

export default VenuePicture;
