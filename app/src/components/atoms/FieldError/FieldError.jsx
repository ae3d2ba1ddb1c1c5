import useAnnouncement from "../../../utils/useAnnouncement";
import Text from "../Text/Text";

/** What is wrong with the control above it. Without children it shows nothing. */
const FieldError = ({ children }) => {
  useAnnouncement(children);
  return children ? (
    <Text variant="caption" tone="danger" role="alert">
      {children}
    </Text>
  ) : null;
};

export default FieldError;
