import PlacePicker from "../../../components/molecules/PlacePicker/PlacePicker";
import Screen from "../../../components/molecules/Screen/Screen";

const ChoosePlace = ({ navigation }) => (
  <Screen title="Where to?">
    <PlacePicker
      onChosen={() => navigation.isFocused() && navigation.goBack()}
    />
  </Screen>
);

export default ChoosePlace;
