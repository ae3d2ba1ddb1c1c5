import { useState } from "react";
import { useDispatch } from "react-redux";
import useBackButton from "../../../device/useBackButton";
import { onboardingFinished } from "../../../store/discovery/place";
import LocationStep from "./LocationStep";
import PreferencesStep from "./PreferencesStep";
import SignInStep from "./SignInStep";

const STEPS = [LocationStep, PreferencesStep, SignInStep];

const Onboarding = () => {
  const dispatch = useDispatch();
  const [index, setIndex] = useState(0);
  useBackButton(index > 0, () => setIndex(index - 1));
  const CurrentStep = STEPS[index];
  const next = () =>
    index + 1 < STEPS.length
      ? setIndex((shown) => Math.max(shown, index + 1))
      : dispatch(onboardingFinished());
  return <CurrentStep step={{ number: index + 1, of: STEPS.length, next }} />;
};

export default Onboarding;
