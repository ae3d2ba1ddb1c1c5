import Card from "../../../components/atoms/Card/Card";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import { useChangeMemberMutation } from "../../../store/perks/membersApi";
import { showError } from "../../../utils/toast";

const RUNNING = {
  icon: "gift-outline",
  tone: "verified",
  title: "The perk is running",
  detail: "Diners see it, and staff can redeem it",
};
const PAUSED = {
  icon: "pause",
  tone: "perk",
  title: "The perk is paused",
  detail: "Diners don't see it, and scans are refused",
};

const Standing = ({ business: { id, venue, active }, isReloading }) => {
  const [changeMember, change] = useChangeMemberMutation();
  // A switch that sprang back while the server answers would look refused.
  const isSettling = change.isLoading || (change.isSuccess && isReloading);
  const isRunning = isSettling ? change.originalArgs.active : active;

  const setRunning = async (wanted) => {
    const { error } = await changeMember({ id, active: wanted });
    if (error) showError(error.message);
  };

  return (
    <Card edge>
      <VenueRow venue={venue} />
      <ListRow {...(isRunning ? RUNNING : PAUSED)}>
        <Toggle label="Perk running" value={isRunning} onChange={setRunning} />
      </ListRow>
    </Card>
  );
};

export default Standing;
