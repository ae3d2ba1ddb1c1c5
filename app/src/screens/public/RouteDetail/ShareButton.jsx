import { sharedPaths, withStart } from "@morselway/rules/links";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Text from "../../../components/atoms/Text/Text";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { selectIsOnline } from "../../../store/connection";
import { saveRoute } from "../../../store/routes/routeWrites";
import useShare from "../../../utils/useShare";
import useStart from "./useStart";

/** Shares in one tap. A private route first asks to be given a link. */
const ShareButton = ({ route }) => {
  const dispatch = useDispatch();
  const shareLink = useShare();
  const start = useStart(route);
  const isOnline = useSelector(selectIsOnline);
  const [isAsking, setAsking] = useState(false);
  const share = () =>
    shareLink(
      route.title,
      withStart(sharedPaths.route(route.shareSlug), start),
    );
  const close = () => setAsking(false);
  if (route.withdrawn) return null;

  const nextStep = () => {
    if (route.shareSlug)
      return {
        text: "The link is ready. It works without the app or an account.",
        action: { title: "Share the link", onPress: () => share().then(close) },
      };
    if (route.visibility === "private")
      return {
        text: "Only you can see this route. With a link, anyone who has it can, until you make the route private again.",
        action: {
          title: "Create a link",
          onPress: () =>
            dispatch(saveRoute({ ...route, visibility: "link" }, route)),
        },
      };
    return {
      text: "The link will be ready as soon as this route has synced.",
      action: {
        title: isOnline ? "Creating the link" : "Waiting for a connection",
        busy: true,
      },
    };
  };
  const { text, action } = nextStep();

  return (
    <>
      <IconButton
        glass
        icon="share-outline"
        label="Share"
        onPress={route.shareSlug ? share : () => setAsking(true)}
      />
      {isAsking && (
        <Sheet
          title="Share with friends"
          onClose={close}
          footer={<Button icon="link" {...action} />}
        >
          <Text tone="muted" aria-live="polite">
            {text}
          </Text>
        </Sheet>
      )}
    </>
  );
};

export default ShareButton;
