import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Notice from "../../../components/molecules/Notice/Notice";
import PerkForm from "../../../components/molecules/PerkForm/PerkForm";
import Screen from "../../../components/molecules/Screen/Screen";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { useAddMemberMutation } from "../../../store/perks/membersApi";
import { showNotice } from "../../../utils/toast";
import VenueChoice from "./VenueChoice";

const TITLE = "Add a member";

const AddMember = ({ navigation }) => {
  const [addMember] = useAddMemberMutation();
  const [venue, setVenue] = useState(null);

  const add = async (perk) => {
    const { id } = await addMember({ venueId: venue.id, ...perk }).unwrap();
    showNotice(`${venue.name} is a member. Now add its staff.`);
    navigation.replace("Member", { id });
  };

  return (
    <>
      {!venue && <VenueChoice title={TITLE} onChoose={setVenue} />}
      {/* Hidden and not removed, so that changing the venue keeps the typed perk. */}
      <Stack grow style={!venue && { display: "none" }}>
        <Screen title={TITLE}>
          {venue && (
            <Card edge>
              <VenueRow venue={venue}>
                <Button
                  title="Change"
                  variant="plain"
                  compact
                  onPress={() => setVenue(null)}
                />
              </VenueRow>
            </Card>
          )}
          <PerkForm submitTitle="Add as a member" onSubmit={add} />
          <Notice
            icon="notifications"
            text="The perk starts at once, and diners with member alerts on are told."
          />
        </Screen>
      </Stack>
    </>
  );
};

export default AddMember;
