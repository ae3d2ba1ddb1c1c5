import Pill from "../Pill/Pill";

/** What members get at a `venue`, if anything. */
const PerkPill = ({ venue: { perk } }) =>
  perk && <Pill title={perk} icon="gift-outline" tone="perk" />;

export default PerkPill;
