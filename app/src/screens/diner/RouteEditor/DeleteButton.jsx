import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";

const DeleteButton = ({ title, onDelete }) => {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon="trash-outline"
        title="Delete route"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={`Delete “${title}”?`}
          text="This can't be undone. Copies that others have saved stay theirs."
          confirmTitle="Delete"
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteButton;
