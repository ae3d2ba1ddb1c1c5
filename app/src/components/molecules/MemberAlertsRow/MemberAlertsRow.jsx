import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { NOTIFICATION_HELP } from "../../../device/notifications";
import { selectUser } from "../../../store/account/session";
import {
  chooseAlerts,
  selectAreAlertsOn,
  selectIsPermitted,
} from "../../../store/perks/alerts";
import { showError } from "../../../utils/toast";
import Toggle from "../../atoms/Toggle/Toggle";
import ListRow from "../ListRow/ListRow";
import Notice from "../Notice/Notice";

/** The member-alerts switch, with a note when the device has denied notifications. */
const MemberAlertsRow = () => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const areOn = useSelector(selectAreAlertsOn);
  const isPermitted = useSelector(selectIsPermitted);
  const [areWanted, setAreWanted] = useState(user.memberAlerts);
  const [isSaving, setIsSaving] = useState(false);

  const choose = async (wanted) => {
    if (isSaving) return;
    setAreWanted(wanted);
    setIsSaving(true);
    await dispatch(chooseAlerts(wanted)).catch(({ message }) =>
      showError(message),
    );
    setIsSaving(false);
  };

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Member alerts"
        detail="Hear when a new place joins with a perk"
      >
        <Toggle
          label="Member alerts"
          value={isSaving ? areWanted : areOn}
          onChange={choose}
        />
      </ListRow>
      {areWanted && !isSaving && isPermitted === false && (
        <Notice tone="perk" icon="notifications-off" text={NOTIFICATION_HELP} />
      )}
    </>
  );
};

export default MemberAlertsRow;
