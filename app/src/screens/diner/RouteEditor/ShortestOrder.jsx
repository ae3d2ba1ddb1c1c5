import { formatDistance, formatDuration } from "@morselway/rules/measures";
import { isSameJourney } from "@morselway/rules/routes/path";
import { STOPS } from "@morselway/rules/routes/vocabulary";
import { useStore } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Notice from "../../../components/molecules/Notice/Notice";
import { selectDraft } from "../../../store/routes/draft";
import { showError } from "../../../utils/toast";
import { useShortestOrderMutation } from "./api";

const describeSaving = ({ savedSeconds, savedMeters, estimated }) =>
  `Saves ${estimated ? "about " : ""}${formatDuration(savedSeconds)}${savedMeters > 0 ? ` and ${formatDistance(savedMeters)}` : ""}`;

const idsOf = (stops) => stops.map(({ venueId }) => venueId);

const arranged = (stops, venueIds) =>
  venueIds.map((id) => stops.find(({ venueId }) => venueId === id));

const ShortestOrder = ({ stops, mode, onChange }) => {
  const store = useStore();
  const [findOrder, { data: found, originalArgs: asked, isLoading }] =
    useShortestOrderMutation();
  if (stops.length < STOPS.toReorder) return null;

  const reorder = async () => {
    const { data, error } = await findOrder({ mode, stops });
    if (error) return showError(error.message);
    // The stops may have been edited while the answer was on its way.
    const latest = selectDraft(store.getState());
    if (data.savedSeconds > 0 && isSameJourney(latest, { mode, stops }))
      onChange(arranged(latest.stops, data.venueIds));
  };

  const isInForce =
    found &&
    asked.mode === mode &&
    String(found.venueIds) === String(idsOf(stops));
  if (!isInForce) {
    return (
      <Button
        variant="plain"
        icon="git-compare-outline"
        title="Find the shortest order"
        accessibilityHint="Keeps the first and last stop"
        busy={isLoading}
        onPress={reorder}
      />
    );
  }
  if (found.savedSeconds === 0)
    return (
      <Notice
        tone="verified"
        icon="checkmark-circle"
        text="This is already the shortest way from your first stop to your last."
      />
    );
  return (
    <Notice
      tone="verified"
      icon="checkmark-circle"
      text={describeSaving(found)}
      action={{
        title: "Undo",
        onPress: () => onChange(arranged(stops, idsOf(asked.stops))),
      }}
    />
  );
};

export default ShortestOrder;
