import TextField from "../../../components/atoms/TextField/TextField";
import FormCard from "../../../components/molecules/FormCard/FormCard";

const Receipts = ({ form }) => (
  <FormCard
    icon="receipt-outline"
    title="Receipts"
    text="Receipts that show these count as this venue's. Diners never see them."
  >
    <TextField
      label="Tax number"
      autoCapitalize="characters"
      autoCorrect={false}
      {...form.text("taxNumber")}
    />
    <TextField
      label="Other printed names"
      hint="One on each line, such as the company's name."
      multiline
      autoCorrect={false}
      {...form.text("receiptNames")}
    />
  </FormCard>
);

export default Receipts;
