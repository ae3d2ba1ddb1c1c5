import { useRoute } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { withAccount } from "../../../store/account/prompt";
import { selectUser } from "../../../store/account/session";
import { copyOf, saveRoute } from "../../../store/routes/routeWrites";
import { showNotice } from "../../../utils/toast";

/** Gives `saveCopy(changes)`, which opens the copy at the start that was picked. */
const useSaveCopy = (route) => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { slug, ...params } = useRoute().params;

  return (changes) => {
    const copy = { ...copyOf(route), ...changes };
    dispatch(
      withAccount({
        reason: "Sign in to keep your own copy of this route.",
        action: saveRoute(copy, route),
        screen: { name: "RouteDetail", params: { ...params, id: copy.id } },
      }),
    );
    if (user) showNotice("This copy is now in your routes.");
  };
};

export default useSaveCopy;
