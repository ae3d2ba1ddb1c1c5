import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import Text from "../../../components/atoms/Text/Text";
import ReceiptPicker from "../../../components/molecules/ReceiptPicker/ReceiptPicker";
import Screen from "../../../components/molecules/Screen/Screen";
import useUpload from "../../../utils/useUpload";
import { useReplaceReceiptMutation } from "./api";

const BetterPhoto = ({ navigation, route }) => {
  const [photo, setPhoto] = useState(null);
  const upload = useUpload(useReplaceReceiptMutation(), "Send photo");
  const send = async () => {
    const wasSent = await upload.send({ id: route.params.id, photo });
    if (wasSent && navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen
      title="A better photo"
      footer={<Button {...upload.button} disabled={!photo} onPress={send} />}
    >
      <Text tone="muted">
        Your stars and words stay as they are. The new photo is checked afresh.
      </Text>
      <ReceiptPicker photo={photo} onChange={setPhoto} />
    </Screen>
  );
};

export default BetterPhoto;
