import { fieldErrors } from "@morselway/rules/input";
import { suggestStart } from "@morselway/rules/planner/outings";
import { planInput } from "@morselway/rules/planner/schemas";
import { TRAVEL_MODES } from "@morselway/rules/routes/vocabulary";
import { formatMinutes, wallClock } from "@morselway/rules/venues/clock";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Notice from "../../../components/molecules/Notice/Notice";
import Screen from "../../../components/molecules/Screen/Screen";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import StartPicker from "../../../components/molecules/StartPicker/StartPicker";
import { selectChosenDistrict } from "../../../store/discovery/place";
import useNow from "../../../utils/useNow";
import OutingChoice from "./OutingChoice";

/** The start that was chosen, or else one that suits the outing, on the chosen day if there is one. */
const settleStart = ({ theme, start }, clock) => {
  if (start.time) return start;
  return suggestStart(
    theme,
    start.date > clock.date ? { date: start.date, minutes: 0 } : clock,
  );
};

const WishForm = ({ centre, localClock, choices, setChoices, planning }) => {
  const navigation = useNavigation();
  const district = useSelector(selectChosenDistrict)?.name ?? null;
  const clock = wallClock(localClock, useNow());

  const { theme, mode } = choices;
  const start = settleStart(choices, clock);
  const wish = {
    ...centre,
    district,
    theme,
    mode,
    date: start.date,
    startTime: start.time,
  };
  const hasPassed =
    `${start.date} ${start.time}` <
    `${clock.date} ${formatMinutes(clock.minutes)}`;
  const startError = hasPassed
    ? "That time has passed. Choose a later time or day."
    : fieldErrors(planInput, wish)?.startTime;

  const choose = (changes) => {
    setChoices({ ...choices, ...changes });
    if (planning.error) planning.startOver();
  };

  const footer = (
    <>
      {planning.error && <Notice tone="danger" text={planning.error.message} />}
      <Button
        title="Make a plan"
        icon="sparkles-outline"
        busy={planning.isPlanning}
        disabled={Boolean(startError)}
        onPress={() => planning.makePlan(wish)}
      />
    </>
  );
  return (
    <Screen title="Plan my day" footer={footer}>
      <OutingChoice
        value={theme}
        onChange={(chosen) =>
          choose({ theme: chosen, start: { date: choices.start.date } })
        }
      />
      <Card>
        <StartPicker
          today={clock.date}
          value={start}
          onChange={(chosen) => choose({ start: chosen })}
        />
        {startError && <Notice tone="danger" text={startError} />}
      </Card>
      <Segmented
        label="Getting around"
        options={TRAVEL_MODES}
        value={mode}
        onChange={(chosen) => choose({ mode: chosen })}
      />
      <Card>
        <ListRow
          icon="location-outline"
          title={district ?? "Near me"}
          detail="Change the district"
          onPress={() => navigation.navigate("ChoosePlace")}
        />
        <ListRow
          icon="options-outline"
          title="Your preferences"
          detail="Diet, cuisines and budget steer the plan"
          onPress={() => navigation.navigate("Preferences")}
        />
      </Card>
    </Screen>
  );
};

export default WishForm;
