import { useState } from "react";
import { useDispatch } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import PlacePicker from "../../../components/molecules/PlacePicker/PlacePicker";
import useBackButton from "../../../device/useBackButton";
import { locate } from "../../../store/discovery/place";
import Step from "./Step";

const PROMISES = [
  {
    icon: "receipt",
    tone: "verified",
    title: "Ratings you can trust",
    detail: "Only people who paid the bill get a say.",
  },
  {
    icon: "trail-sign",
    tone: "brand",
    title: "Routes that know the clock",
    detail: "From first coffee to last orders, open when you arrive.",
  },
  {
    icon: "gift",
    tone: "perk",
    title: "Perks at the table",
    detail: "Show your free card at member places.",
  },
];

const LocationStep = ({ step }) => {
  const dispatch = useDispatch();
  const [stage, setStage] = useState("welcome");
  const isPicking = stage === "refused" || stage === "picking";
  useBackButton(isPicking, () => setStage("welcome"));

  const allow = async () => {
    setStage("asking");
    const { error } = await dispatch(locate({ ask: true }));
    if (error) setStage("refused");
    else step.next();
  };

  if (isPicking) {
    return (
      <Step
        step={step}
        title="Where shall we look?"
        text="Pick a city or district. You can change it at any time."
      >
        <PlacePicker hasAsked={stage === "refused"} onChosen={step.next} />
      </Step>
    );
  }
  return (
    <Step
      step={step}
      icons={["leaf", "cafe", "fish", "pizza", "wine"]}
      title="Good food, close by"
      text="Share your location to see what's around you. We use it to search, and never store it."
      footer={
        <>
          <Button
            title="Use my location"
            icon="locate"
            busy={stage === "asking"}
            onPress={allow}
          />
          <Button
            title="Pick a city instead"
            variant="plain"
            onPress={() => setStage("picking")}
          />
        </>
      }
    >
      {PROMISES.map((promise) => (
        <Card edge key={promise.title}>
          <ListRow {...promise} />
        </Card>
      ))}
    </Step>
  );
};

export default LocationStep;
