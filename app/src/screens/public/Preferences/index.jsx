import { useDispatch, useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import SyncBadge from "../../../components/atoms/SyncBadge/SyncBadge";
import Text from "../../../components/atoms/Text/Text";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import RadiusSlider from "../../../components/molecules/RadiusSlider/RadiusSlider";
import Screen from "../../../components/molecules/Screen/Screen";
import {
  changePreferences,
  PREFERENCES_KEY,
  selectPreferences,
} from "../../../store/account/preferences";
import { budgetOptions, TAG_OPTIONS } from "../../../utils/chipOptions";
import { useCountry } from "../../../utils/useArea";
import LikedCuisines from "./LikedCuisines";

const ANY_BUDGET = { value: null, title: "Any" };

const Note = (props) => <Text variant="caption" tone="muted" {...props} />;

const Preferences = () => {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const country = useCountry();
  const field = (name) => ({
    value: preferences[name],
    onChange: (value) => dispatch(changePreferences({ [name]: value })),
  });

  return (
    <Screen
      title="Preferences"
      actions={<SyncBadge writeKey={PREFERENCES_KEY} />}
    >
      <Card>
        <ChipGroup
          title="Diet and setting"
          options={TAG_OPTIONS}
          {...field("tags")}
        />
        <Note>Places that match come first. Nothing is ever hidden.</Note>
      </Card>
      <Card>
        <RadiusSlider title="Usual distance" {...field("radiusKm")} />
      </Card>
      <Card>
        <ChipGroup
          title="Usual budget"
          options={[ANY_BUDGET, ...budgetOptions(country)]}
          {...field("budget")}
        />
      </Card>
      <Card>
        <LikedCuisines {...field("cuisines")} />
        <Note>
          Your budget and cuisines steer the assistant and the day planner.
        </Note>
      </Card>
    </Screen>
  );
};

export default Preferences;
