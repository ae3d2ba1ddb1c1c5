import { WEEKDAYS } from "@morselway/rules/venues/clock";
import Button from "../../../components/atoms/Button/Button";
import TextField from "../../../components/atoms/TextField/TextField";
import FormCard from "../../../components/molecules/FormCard/FormCard";

const [MONDAY, ...OTHER_DAYS] = WEEKDAYS;

const Hours = ({ form }) => {
  const copyMonday = () =>
    OTHER_DAYS.forEach((day) =>
      form.text(day).onChangeText(form.text(MONDAY).value),
    );
  const fieldFor = (day) => (
    <TextField
      key={day}
      label={day}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...form.text(day)}
    />
  );
  return (
    <FormCard
      icon="time-outline"
      title="Opening hours"
      text="Type 12:00-15:00, 18:00-01:00 or Closed. Leave all empty if unknown. Changed hours apply on holidays too."
    >
      {fieldFor(MONDAY)}
      <Button
        title="Copy to every day"
        icon="copy-outline"
        variant="outline"
        compact
        onPress={copyMonday}
      />
      {OTHER_DAYS.map(fieldFor)}
    </FormCard>
  );
};

export default Hours;
