import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "../ConfirmDialog/ConfirmDialog";

/** Asks before the screen is left, `when` it holds unsaved changes. */
const LeaveGuard = ({ when }) => {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => {
    setLeaving(data.action);
    // The question shows only on a screen in front.
    if (!navigation.isFocused()) navigation.popTo(name, params);
  });

  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      icon="create-outline"
      title="Discard your changes?"
      text="They haven't been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
};

export default LeaveGuard;
