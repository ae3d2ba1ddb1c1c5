export const ACTIONS = {
  dismiss: {
    title: "Dismiss",
    question: "Dismiss the report?",
    effect: "Nothing is taken down, and the author isn't told.",
    confirmTitle: "Dismiss report",
    done: "Report dismissed.",
  },
  hide: {
    title: "Hide",
    question: "Hide this review?",
    effect:
      "For a real visit whose words break the rules. The review leaves the place's page and its rating.",
    confirmTitle: "Hide review",
    done: "Review hidden.",
    needsReason: true,
  },
  revoke: {
    title: "Revoke",
    question: "Revoke its verification?",
    effect:
      "For a visit that is in doubt. The review is rejected, and any new receipt for it comes to a moderator.",
    confirmTitle: "Revoke verification",
    done: "Verification revoked.",
    needsReason: true,
  },
  withdraw: {
    title: "Withdraw",
    question: "Withdraw this route?",
    effect: "Its author keeps it as a private route, and can't share it again.",
    confirmTitle: "Withdraw route",
    done: "Route withdrawn.",
  },
};

export const actionsFor = ({ review }) =>
  review ? ["dismiss", "hide", "revoke"] : ["dismiss", "withdraw"];
