const describeStatus = ({
  status,
  withModerators,
  rejectReason,
  hiddenReason,
}) => {
  if (hiddenReason) {
    return {
      title: "Hidden by a moderator",
      icon: "eye-off",
      tone: "danger",
      detail: hiddenReason,
    };
  }
  if (status === "rejected") {
    return {
      title: "Rejected",
      icon: "close-circle",
      tone: "danger",
      detail: rejectReason,
    };
  }
  if (status === "verified") {
    return {
      title: "Verified",
      icon: "checkmark-circle",
      tone: "verified",
      detail: "Your stars count towards the rating.",
    };
  }
  return {
    title: "Pending verification",
    icon: "time",
    tone: "perk",
    detail: withModerators
      ? "A moderator will look at your receipt. There is nothing you need to do."
      : "We're reading your receipt. It usually takes a few seconds.",
  };
};

export default describeStatus;
