import { KINDS, STATUSES } from "@morselway/rules/venues/vocabulary";
import TextField from "../../../components/atoms/TextField/TextField";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import { optionsFrom } from "../../../utils/chipOptions";

const Basics = ({ form, isNew }) => (
  <FormCard
    icon="storefront-outline"
    title="The place"
    text={
      isNew
        ? "A name and a position are enough to start."
        : "What you change stays as you set it. The rest keeps following the map data."
    }
  >
    <TextField
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      {...form.text("name")}
    />
    <ChipGroup
      title="Kind"
      options={optionsFrom(KINDS)}
      {...form.choice("kind")}
    />
    {!isNew && (
      <ChipGroup
        title="Status"
        options={optionsFrom(STATUSES)}
        {...form.choice("status")}
      />
    )}
  </FormCard>
);

export default Basics;
