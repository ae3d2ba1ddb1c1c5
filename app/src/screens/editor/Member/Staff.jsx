import { useState } from "react";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import EmailForm from "../../../components/molecules/EmailForm/EmailForm";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Notice from "../../../components/molecules/Notice/Notice";
import {
  useAddStaffMutation,
  useRemoveStaffMutation,
} from "../../../store/perks/membersApi";
import { showError } from "../../../utils/toast";

const Staff = ({ business: { id, staff, venue }, onType }) => {
  const [addStaff] = useAddStaffMutation();
  const [removeStaff, removal] = useRemoveStaffMutation();
  const [leaver, setLeaver] = useState(null);
  const [addedCount, setAddedCount] = useState(0);

  const add = async (email) => {
    await addStaff({ id, email }).unwrap();
    setAddedCount(addedCount + 1);
    onType("");
  };
  const remove = async () => {
    const { error } = await removeStaff({ id, userId: leaver.id });
    setLeaver(null);
    if (error) showError(error.message);
  };

  return (
    <Card>
      {staff.length === 0 && (
        <Notice
          tone="perk"
          icon="people"
          text="Nobody can scan cards here yet."
        />
      )}
      {staff.map((person) => (
        <ListRow
          key={person.id}
          icon="person-outline"
          title={person.displayName ?? person.email}
          detail={person.displayName && person.email}
        >
          <IconButton
            icon="trash-outline"
            label={`Remove ${person.email}`}
            onPress={() => setLeaver(person)}
          />
        </ListRow>
      ))}
      <EmailForm
        key={addedCount}
        label="Add by e-mail address"
        hint="They find the scanner on their Card tab after signing in with it."
        autoComplete="off"
        submitTitle="Add to staff"
        onChangeText={onType}
        onSubmit={add}
      />
      {leaver && (
        <ConfirmDialog
          danger
          icon="person-remove-outline"
          title="Remove from staff?"
          text={`${leaver.email} will no longer be able to scan cards for ${venue.name}.`}
          confirmTitle="Remove"
          busy={removal.isLoading}
          onConfirm={remove}
          onCancel={() => setLeaver(null)}
        />
      )}
    </Card>
  );
};

export default Staff;
