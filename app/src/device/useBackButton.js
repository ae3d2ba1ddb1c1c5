import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While a screen `hasStepBack` within itself, Android's back button takes that step and doesn't leave. */
const useBackButton = (hasStepBack, stepBack) => {
  const isOurs = useIsFocused() && hasStepBack && Platform.OS === "android";
  const onPress = useEffectEvent(stepBack);
  useEffect(() => {
    if (!isOurs) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOurs]);
};

export default useBackButton;
