import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import {
  changePreferences,
  selectPreferences,
} from "../../../store/account/preferences";
import { TAG_OPTIONS } from "../../../utils/chipOptions";
import Step from "./Step";

const PreferencesStep = ({ step }) => {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  return (
    <Step
      step={step}
      icons={["leaf", "paw", "eye", "nutrition", "happy"]}
      title="What matters to you?"
      text="Places that match come first. Nothing is ever hidden."
      footer={<Button title="Continue" onPress={step.next} />}
    >
      <Card>
        <ChipGroup
          title="Diet and setting"
          options={TAG_OPTIONS}
          value={preferences.tags}
          onChange={(tags) => dispatch(changePreferences({ tags }))}
        />
      </Card>
    </Step>
  );
};

export default PreferencesStep;
