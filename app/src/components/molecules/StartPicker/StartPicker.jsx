import { toMinutes, weekFrom } from "@morselway/rules/routes/timetable";
import { dayName } from "@morselway/rules/routes/wording";
import { DAY_MINUTES, formatMinutes } from "@morselway/rules/venues/clock";
import Chip from "../../atoms/Chip/Chip";
import Row from "../../atoms/Row/Row";
import SectionTitle from "../../atoms/SectionTitle/SectionTitle";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import ChipGroup from "../ChipGroup/ChipGroup";

/** Picks a `value` of `{date, time}` within a week of `today`. */
const StartPicker = ({ today, value: { date, time }, onChange }) => {
  const step = (minutes, title, label) => (
    <Chip
      title={title}
      label={label}
      onPress={() =>
        onChange({
          date,
          time: formatMinutes(toMinutes(time) + minutes + DAY_MINUTES),
        })
      }
    />
  );

  return (
    <>
      <ChipGroup
        title="Day"
        options={weekFrom(today).map((value) => ({
          value,
          title: dayName(value, today),
        }))}
        value={date}
        onChange={(chosen) => onChange({ date: chosen, time })}
      />
      <Stack gap={4}>
        <SectionTitle>Start time</SectionTitle>
        <Row spread wrap gap={2}>
          {step(-60, "−1 h", "An hour earlier")}
          {step(-15, "−15", "15 minutes earlier")}
          <Text variant="title" aria-live="polite">
            {time}
          </Text>
          {step(15, "+15", "15 minutes later")}
          {step(60, "+1 h", "An hour later")}
        </Row>
      </Stack>
    </>
  );
};

export default StartPicker;
