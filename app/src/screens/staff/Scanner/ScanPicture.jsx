import { View } from "react-native";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import Icon from "../../../components/atoms/Icon/Icon";
import useStyles from "./pictureStyles";

/** A phone reading a member card. */
const ScanPicture = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.halo}>
      <Gradient direction="diagonal" style={styles.card}>
        <View style={styles.code}>
          <Icon name="qr-code" tone="night" size={54} />
        </View>
        <View style={styles.name} />
      </Gradient>
      <View style={styles.phone}>
        <Icon name="scan-outline" tone="white" size={76} />
        <Icon name="qr-code" tone="white" size={36} style={styles.over} />
        <View style={[styles.over, styles.beam]} />
      </View>
      <View style={styles.tick}>
        <Icon name="checkmark" tone="white" size={26} />
      </View>
    </View>
  );
};

export default ScanPicture;
