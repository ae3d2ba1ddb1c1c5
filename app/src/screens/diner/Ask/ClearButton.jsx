import { useState } from "react";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import { useClearChatMutation } from "../../../store/assistant/chat";
import { showError } from "../../../utils/toast";

const ClearButton = ({ disabled, onCleared }) => {
  const [clearChat, { isLoading }] = useClearChatMutation();
  const [isConfirming, setConfirming] = useState(false);

  const clear = async () => {
    const { error } = await clearChat();
    setConfirming(false);
    if (error) showError(error.message);
    else onCleared();
  };

  return (
    <>
      <IconButton
        glass
        icon="trash-outline"
        label="Clear chat"
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title="Clear this chat?"
          text="The messages are deleted, and the assistant starts afresh."
          confirmTitle="Clear"
          busy={isLoading}
          onConfirm={clear}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};

export default ClearButton;
