import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Step from "./Step";

const BENEFITS = [
  { icon: "heart", title: "Favourites on every device" },
  { icon: "trail-sign", title: "Routes of your own, to share" },
  { icon: "receipt", tone: "verified", title: "Reviews that count" },
  { icon: "qr-code", tone: "perk", title: "Your member card" },
];

const SignInStep = ({ step }) => {
  const navigation = useNavigation();
  const signIn = () => {
    navigation.navigate("SignIn");
    step.next();
  };
  return (
    <Step
      step={step}
      icons={["receipt", "gift", "person", "heart", "trail-sign"]}
      title="Make it yours"
      text="An account is free, and needs no password. You can look around without one."
      footer={
        <>
          <Button title="Sign in" onPress={signIn} />
          <Button
            title="Look around first"
            variant="plain"
            onPress={step.next}
          />
        </>
      }
    >
      <Card edge>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </Card>
    </Step>
  );
};

export default SignInStep;
