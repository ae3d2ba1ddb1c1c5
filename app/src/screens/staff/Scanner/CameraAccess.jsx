import { openSettings } from "expo-linking";
import { ScrollView } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { CAMERA_HELP } from "../../../device/qrReader";
import ScanPicture from "./ScanPicture";
import useStyles from "./styles";

/** Stands where the camera's picture will be, and says how to get it. */
const CameraAccess = ({ camera: { status, canAsk, ask, restart } }) => {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.access}>
      {status === "unasked" && (
        <>
          <ScanPicture />
          <Text variant="display" role="heading" aria-level={2} centred>
            Scan a member&apos;s card
          </Text>
          <Text tone="muted" centred>
            Point the camera at the code on a guest&apos;s phone to see their
            name and perk. No picture is kept.
          </Text>
          <Button
            title="Turn on the camera"
            icon="camera-outline"
            onPress={ask}
          />
        </>
      )}
      {status === "denied" && (
        <EmptyState
          icon="videocam-off-outline"
          title="The camera is blocked"
          text={CAMERA_HELP}
          action={
            canAsk
              ? { title: "Ask again", onPress: ask }
              : { title: "Open Settings", onPress: () => openSettings() }
          }
        />
      )}
      {status === "failed" && (
        <EmptyState
          icon="videocam-off-outline"
          tone="danger"
          title="The camera didn't start"
          text="Close other apps that use it, and check your connection."
          action={{ title: "Try again", onPress: restart }}
        />
      )}
    </ScrollView>
  );
};

export default CameraAccess;
