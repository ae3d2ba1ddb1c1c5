import { countCharacters, fieldErrors } from "@morselway/rules/input";
import {
  DAYS_BETWEEN_REVIEWS,
  MAX_REVIEW_CHARACTERS,
} from "@morselway/rules/reviews/limits";
import { RECEIPT_MISSING, reviewForm } from "@morselway/rules/reviews/schemas";
import { ASPECTS, DINER_TAGS } from "@morselway/rules/reviews/vocabulary";
import { countOf } from "@morselway/rules/venueWording";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import TextField from "../../../components/atoms/TextField/TextField";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import ReceiptPicker from "../../../components/molecules/ReceiptPicker/ReceiptPicker";
import Screen from "../../../components/molecules/Screen/Screen";
import {
  draftChanged,
  draftSent,
  selectDraft,
} from "../../../store/reviews/drafts";
import { optionsFrom, TAG_ICONS } from "../../../utils/chipOptions";
import { showError } from "../../../utils/toast";
import StarRow from "./StarRow";

const TAGS = optionsFrom(DINER_TAGS, TAG_ICONS);

const ReviewForm = ({ venue, upload }) => {
  const dispatch = useDispatch();
  const { photo, ...fields } = useSelector((state) =>
    selectDraft(state, venue.id),
  );
  const [wasTried, setTried] = useState(false);
  const errors = fieldErrors(reviewForm, fields);
  const charactersLeft = Math.max(
    0,
    MAX_REVIEW_CHARACTERS - countCharacters(fields.text),
  );

  const change = (field) => (value) =>
    dispatch(draftChanged({ venueId: venue.id, [field]: value }));
  const send = async () => {
    setTried(true);
    if (errors || !photo)
      return showError("Your review isn't ready yet. See the notes in red.");
    if (await upload.send({ photo, fields: { ...fields, venueId: venue.id } }))
      dispatch(draftSent(venue.id));
  };

  return (
    <Screen
      title="Write a review"
      footer={<Button {...upload.button} onPress={send} />}
    >
      <Stack gap={2}>
        <Text variant="title" role="heading" aria-level={2}>
          {venue.name}
        </Text>
        <Text variant="small" tone="muted">
          You can review a place once every {DAYS_BETWEEN_REVIEWS} days.
        </Text>
      </Stack>
      <ReceiptPicker
        photo={photo}
        error={wasTried && !photo && RECEIPT_MISSING}
        onChange={change("photo")}
      />
      <Card>
        <Stack gap={0}>
          {Object.entries(ASPECTS).map(([aspect, title]) => (
            <StarRow
              key={aspect}
              title={title}
              stars={fields[aspect]}
              error={wasTried && errors?.[aspect]}
              onChange={change(aspect)}
            />
          ))}
        </Stack>
      </Card>
      <TextField
        multiline
        label="Your review (optional)"
        placeholder="What did you have? Would you go back?"
        hint={`${countOf(charactersLeft, "character")} left. Shown with your display name and the month.`}
        error={errors?.text}
        value={fields.text}
        onChangeText={change("text")}
      />
      <ChipGroup
        title="What is it like? (optional)"
        options={TAGS}
        value={fields.tags}
        onChange={change("tags")}
      />
      <Text variant="caption" tone="muted">
        When two verified diners agree, the place gains the tag.
      </Text>
    </Screen>
  );
};

export default ReviewForm;
