import {
  RECEIPT_MAX_BYTES,
  RECEIPT_REFUSALS,
  RECEIPT_VALID_DAYS,
} from "@morselway/rules/receipts";
import { RECEIPT_KEPT_DAYS } from "@morselway/rules/reviews/limits";
import { Image } from "expo-image";
import { useState } from "react";
import { Linking } from "react-native";
import { askForCamera, choosePhoto, takePhoto } from "../../../device/photos";
import { PHOTO_LOST } from "../../../store/reviews/reviewsApi";
import Button from "../../atoms/Button/Button";
import Card from "../../atoms/Card/Card";
import FieldError from "../../atoms/FieldError/FieldError";
import IconTile from "../../atoms/IconTile/IconTile";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Notice from "../Notice/Notice";
import useStyles from "./styles";

/** Takes or chooses a receipt's `photo`, and shows it. `onChange` gets null if it can't be opened. */
const ReceiptPicker = ({ photo, error, onChange }) => {
  const styles = useStyles();
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [problem, setProblem] = useState(null);

  const pickWith = async (launch) => {
    setProblem(null);
    try {
      const picked = await launch();
      if (picked?.bytes > RECEIPT_MAX_BYTES)
        setProblem(RECEIPT_REFUSALS.receipt_too_large);
      else if (picked) onChange(picked);
    } catch {
      setProblem(
        "That didn't give a photo we can use. Try again, or choose another.",
      );
    }
  };
  const openCamera = async () => {
    const isAllowed = await askForCamera();
    setCameraDenied(!isAllowed);
    if (isAllowed) await pickWith(takePhoto);
  };
  // A draft can outlive its photo, since the system clears its cache.
  const dropPhoto = () => {
    onChange(null);
    setProblem(PHOTO_LOST);
  };

  return (
    <Card>
      {photo ? (
        <Image
          accessible
          accessibilityLabel="Your receipt"
          source={{ uri: photo.uri }}
          contentFit="contain"
          cachePolicy="none"
          onError={dropPhoto}
          style={styles.preview}
        />
      ) : (
        <Stack gap={6} style={styles.prompt}>
          <IconTile icon="receipt-outline" tone="verified" large />
          <Text variant="heading" centred>
            Show that you ate here
          </Text>
          <Text variant="small" tone="muted" centred>
            Use a receipt from the last {RECEIPT_VALID_DAYS} days. Lay it flat,
            with the name, date and total in view.
          </Text>
        </Stack>
      )}
      <Row wrap>
        <Button
          compact
          title={photo ? "Retake" : "Take photo"}
          icon="camera-outline"
          variant="outline"
          style={styles.source}
          onPress={openCamera}
        />
        <Button
          compact
          title="Choose photo"
          icon="images-outline"
          variant="outline"
          style={styles.source}
          onPress={() => pickWith(choosePhoto)}
        />
      </Row>
      <FieldError>{problem ?? error}</FieldError>
      {isCameraDenied && (
        <Notice
          tone="perk"
          icon="camera"
          text="The camera is off for Morselway. Turn it on in Settings, or choose a photo."
          action={{
            title: "Open Settings",
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      <Text variant="caption" tone="muted" centred>
        Only moderators can see it, and it is deleted {RECEIPT_KEPT_DAYS} days
        after the check.
      </Text>
    </Card>
  );
};

export default ReceiptPicker;
