import { withImpliedDiet } from "@morselway/rules/venues/draft";
import { ATMOSPHERES } from "@morselway/rules/venues/vocabulary";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import FormCard from "../../../components/molecules/FormCard/FormCard";
import {
  budgetOptions,
  optionsFrom,
  TAG_OPTIONS,
} from "../../../utils/chipOptions";
import CuisineField from "./CuisineField";

const Labels = ({ form, country }) => {
  const tags = form.choice("tags");
  return (
    <FormCard
      icon="pricetags-outline"
      title="Food and feel"
      text="Diners filter by these."
    >
      <ChipGroup
        title="Price"
        options={[{ value: null, title: "Unknown" }, ...budgetOptions(country)]}
        {...form.choice("priceLevel")}
      />
      <ChipGroup
        title="Diet and setting"
        options={TAG_OPTIONS}
        value={tags.value}
        onChange={(chosen) =>
          tags.onChange(withImpliedDiet(chosen, tags.value))
        }
      />
      <ChipGroup
        title="Atmosphere"
        options={optionsFrom(ATMOSPHERES)}
        {...form.choice("atmosphere")}
      />
      <CuisineField {...form.choice("cuisine")} />
    </FormCard>
  );
};

export default Labels;
