import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { signOut } from "../../../store/account/signOut";
import { selectWaitingWrites } from "../../../store/queue/writes";
import { showNotice } from "../../../utils/toast";

const ALL_SYNCED = {
  text: "Your favourites and routes stay in your account, and leave this device.",
  confirmTitle: "Yes, sign out",
};

const warningOf = (unsent) => ({
  danger: true,
  text: `${unsent === 1 ? "1 change hasn't" : `${unsent} changes haven't`} reached your account yet, and will be lost. Connect first to keep everything.`,
  confirmTitle: "Sign out anyway",
});

const SignOutRow = ({ onDone }) => {
  const dispatch = useDispatch();
  const unsent = useSelector(selectWaitingWrites).length;
  const [isAsking, setIsAsking] = useState(false);

  const confirm = () => {
    dispatch(signOut());
    showNotice("You're signed out.");
    onDone();
  };

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="log-out-outline"
          title="Sign out?"
          {...(unsent > 0 ? warningOf(unsent) : ALL_SYNCED)}
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutRow;
