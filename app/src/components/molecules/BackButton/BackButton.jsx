import { useNavigation } from "@react-navigation/native";
import IconButton from "../../atoms/IconButton/IconButton";

const BackButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      glass
      icon="chevron-back"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
};

export default BackButton;
