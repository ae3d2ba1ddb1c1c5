import { MAY_ENTER } from "@morselway/rules/accounts/access";
import { useDispatch, useSelector } from "react-redux";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import Screen from "../components/molecules/Screen/Screen";
import { withAccount } from "../store/account/prompt";
import { selectUser } from "../store/account/session";

/**
 * Stands before a screen that needs an account.
 * role: diner, staff or editor
 * title, icon, text: what a guest sees there, over "Sign in"
 */
const Gate = ({ role, title, icon, text, children }) => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  if (MAY_ENTER[role](user)) return children;

  return (
    <Screen title={title}>
      {user ? (
        <EmptyState
          icon="lock-closed-outline"
          title="Not for this account"
          text="Ask a Morselway editor if you need this screen."
        />
      ) : (
        <EmptyState
          icon={icon}
          title="Sign in to continue"
          text={text}
          action={{
            title: "Sign in",
            onPress: () => dispatch(withAccount({ reason: text })),
          }}
        />
      )}
    </Screen>
  );
};

export default Gate;
