import { useState } from "react";
import { useDispatch } from "react-redux";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { forgetAccount } from "../../../store/account/signOut";
import { showError, showNotice } from "../../../utils/toast";
import { useDeleteAccountMutation } from "./api";

const DeleteAccountRow = ({ onDone }) => {
  const dispatch = useDispatch();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [isAsking, setIsAsking] = useState(false);

  const confirm = async () => {
    const { error } = await deleteAccount();
    setIsAsking(false);
    if (error) return showError(error.message);
    await dispatch(forgetAccount());
    showNotice("Your account is deleted.");
    onDone();
  };

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title="Delete your account?"
          text="Your reviews, receipts, routes, favourites, chat and perk history go for good. Copies that others saved of your routes stay theirs."
          confirmTitle="Delete for good"
          busy={isLoading}
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteAccountRow;
