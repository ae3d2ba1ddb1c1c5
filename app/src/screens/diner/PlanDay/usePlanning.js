import { REMEMBERED_PLANS } from "@morselway/rules/planner/schemas";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import useAfterSignIn from "../../../utils/useAfterSignIn";
import { usePlanMutation } from "./api";

/** `made` is the plan on show, with the `wish` behind it, or null. */
const usePlanning = () => {
  const [post, { isLoading, error, reset }] = usePlanMutation();
  const [made, setMade] = useState(null);

  const makePlan = useAfterSignIn(
    "Sign in to plan your day.",
    async (wish, earlierPlans = []) => {
      const { data: plan } = await post({ ...wish, earlierPlans });
      if (!plan) return;
      const seen = [
        ...earlierPlans,
        plan.stops.map(({ venueId }) => venueId),
      ].slice(-REMEMBERED_PLANS);
      setMade({ wish, plan, seen });
      AccessibilityInfo.announceForAccessibility(
        `Your plan: ${plan.stops.map(({ venue }) => venue.name).join(", ")}`,
      );
    },
  );

  return {
    made,
    error,
    isPlanning: isLoading,
    makePlan,
    makeAnother: () => makePlan(made.wish, made.seen),
    startOver: () => {
      setMade(null);
      reset();
    },
  };
};

export default usePlanning;
