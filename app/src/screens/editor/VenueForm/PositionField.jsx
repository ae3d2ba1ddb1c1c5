import { position } from "@morselway/rules/input";
import { readPosition, writePosition } from "@morselway/rules/venues/draft";
import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import TextField from "../../../components/atoms/TextField/TextField";
import MapView from "../../../components/molecules/MapView/MapView";
import { useServices } from "../../../utils/services";
import { showError } from "../../../utils/toast";
import useSettled from "../../../utils/useSettled";
import useStyles from "./styles";

const PositionField = (field) => {
  const styles = useStyles();
  const { location } = useServices();
  const [isLocating, setLocating] = useState(false);
  const { data: spot } = position.safeParse(
    readPosition(useSettled(field.value)),
  );

  const takeMine = async () => {
    setLocating(true);
    try {
      if (await location.askPermission())
        field.onChangeText(writePosition(await location.findPosition()));
      else
        showError(
          "Location is off for Morselway. Allow it in Settings, or paste the coordinates.",
        );
    } catch {
      showError(
        "Your position wasn't found. Try again outdoors, or paste the coordinates.",
      );
    }
    setLocating(false);
  };

  return (
    <>
      <TextField
        label="Position"
        placeholder="Latitude, longitude"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...field}
      />
      <Button
        title="Use where I am"
        icon="locate-outline"
        variant="outline"
        compact
        busy={isLocating}
        onPress={takeMine}
      />
      {spot && (
        <MapView
          pins={[{ ...spot, id: "venue", title: "The venue" }]}
          fit={[spot]}
          style={styles.map}
        />
      )}
    </>
  );
};

export default PositionField;
