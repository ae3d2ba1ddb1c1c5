import { useState } from "react";
import { ScrollView, View } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import LeaveGuard from "../../../components/molecules/LeaveGuard/LeaveGuard";
import Notice from "../../../components/molecules/Notice/Notice";
import { useTheme } from "../../../theme/ThemeProvider";
import { showError } from "../../../utils/toast";
import useBottomInset from "../../../utils/useBottomInset";
import Claim from "./Claim";
import Photo from "./Photo";
import Reading from "./Reading";
import { isOwnWording, suggestReason } from "./reasons";
import RejectSheet from "./RejectSheet";
import SaveToVenue from "./SaveToVenue";
import useStyles from "./styles";
import useVenueDetails from "./useVenueDetails";

/** One receipt with all that a decision needs. On a wide screen the photo stands beside the rest. */
const Workbench = ({ receipt, ready, busy, onDecide }) => {
  const styles = useStyles();
  const { columns, gutter } = useTheme();
  const bottomInset = useBottomInset();
  const details = useVenueDetails(receipt);
  const [isRejecting, setIsRejecting] = useState(false);
  const [reason, setReason] = useState(() => suggestReason(receipt.holds));
  const [isDeciding, setIsDeciding] = useState(false);

  const { mine } = receipt.review;
  const isWide = columns > 1;
  const photo = (
    <Photo
      path={receipt.receiptPath}
      style={isWide ? styles.photoBeside : styles.photoAbove}
    />
  );

  const decide = async (decision) => {
    setIsDeciding(true);
    const failure = await onDecide(decision);
    if (failure) setIsDeciding(false);
    return failure;
  };

  const verify = async () => {
    const { decision, problem } = details.check();
    const failure = problem ?? (await decide(decision));
    if (failure) showError(failure);
  };

  return (
    <View style={styles.workbench}>
      {isWide && photo}
      <View style={styles.fill}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.facts}
        >
          {mine && (
            <Notice text="You wrote this review, so another editor must decide." />
          )}
          {receipt.holds.map(({ id, text }) => (
            <Notice key={id} icon="alert-circle" tone="perk" text={text} />
          ))}
          {!isWide && photo}
          <Claim receipt={receipt} />
          {!mine && <SaveToVenue fields={details.fields} />}
          <Reading lines={receipt.lines} />
        </ScrollView>
        <Row
          gap={10}
          style={[styles.buttons, { paddingBottom: gutter + bottomInset }]}
        >
          <Button
            title="Reject"
            icon="close"
            variant="outline"
            disabled={mine || !ready || busy}
            onPress={() => setIsRejecting(true)}
            style={styles.fill}
          />
          <Button
            title="Verify"
            icon="checkmark"
            disabled={mine || !ready}
            busy={busy && !isRejecting}
            onPress={verify}
            style={styles.fill}
          />
        </Row>
      </View>
      {isRejecting && (
        <RejectSheet
          reason={reason}
          busy={busy}
          onChange={setReason}
          onDecide={decide}
          onClose={() => setIsRejecting(false)}
        />
      )}
      <LeaveGuard
        when={(details.isEdited || isOwnWording(reason)) && !isDeciding}
      />
    </View>
  );
};

export default Workbench;
