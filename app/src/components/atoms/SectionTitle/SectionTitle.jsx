import Text from "../Text/Text";

/** The small capitals over a group of cards or fields. */
const SectionTitle = (props) => (
  <Text
    variant="overline"
    tone="muted"
    role="heading"
    aria-level={2}
    {...props}
  />
);

export default SectionTitle;
