import TextField from "../../../components/atoms/TextField/TextField";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import PositionField from "./PositionField";

const Whereabouts = ({ form }) => (
  <FormCard
    icon="location-outline"
    title="Finding it"
    text="Stand at the door, or paste the coordinates from a maps app."
  >
    <PositionField {...form.text("position")} />
    <TextField
      label="Address"
      autoCapitalize="words"
      autoCorrect={false}
      {...form.text("address")}
    />
    <TextField label="Phone" inputMode="tel" {...form.text("phone")} />
    <TextField
      label="Website"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...form.text("website")}
    />
  </FormCard>
);

export default Whereabouts;
