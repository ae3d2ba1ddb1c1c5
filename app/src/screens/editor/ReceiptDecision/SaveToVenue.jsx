import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import Text from "../../../components/atoms/Text/Text";
import TextField from "../../../components/atoms/TextField/TextField";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import ListRow from "../../../components/molecules/ListRow/ListRow";

const Detail = ({
  icon,
  label,
  field: { text, isOn, error, onChange },
  autoCapitalize,
}) => {
  const title = `Save the ${label.toLowerCase()}`;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={!isOn && (text || "None was read")}
      >
        <Toggle
          label={title}
          value={isOn}
          onChange={(value) => onChange({ isOn: value })}
        />
      </ListRow>
      {isOn && (
        <TextField
          label={label}
          hint="Check it against the photo."
          value={text}
          error={error}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
          onChangeText={(value) => onChange({ text: value })}
        />
      )}
    </>
  );
};

const SaveToVenue = ({ fields }) => (
  <>
    <SectionTitle>When you verify</SectionTitle>
    <Card>
      <Detail
        icon="text-outline"
        label="Printed name"
        autoCapitalize="words"
        field={fields.receiptName}
      />
      <Detail
        icon="barcode-outline"
        label="Tax number"
        autoCapitalize="characters"
        field={fields.taxNumber}
      />
      <Text variant="caption" tone="muted">
        Receipts that print what you save will match this venue by themselves.
      </Text>
    </Card>
  </>
);

export default SaveToVenue;
