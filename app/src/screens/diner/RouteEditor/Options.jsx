import { THEMES } from "@morselway/rules/routes/themes";
import { TRAVEL_MODES, VISIBILITIES } from "@morselway/rules/routes/vocabulary";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Notice from "../../../components/molecules/Notice/Notice";
import { optionsFrom } from "../../../utils/chipOptions";
import { MODE_ICONS, VISIBILITY_ICONS } from "../../../utils/routeLooks";

const VISIBILITY_HINTS = {
  private: "Nobody else can open it, not even with a link you shared before.",
  link: "Anyone with the link can open it, and sees your display name.",
  community: "Everyone can find it under Community, with your display name.",
};

const Options = ({ draft, onChange }) => {
  const choice = (field, title, options) => (
    <ChipGroup
      title={title}
      options={options}
      value={draft[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  return (
    <>
      {choice("mode", "Getting around", optionsFrom(TRAVEL_MODES, MODE_ICONS))}
      {choice("theme", "Theme", optionsFrom(THEMES))}
      {draft.curated && (
        <Notice
          icon="ribbon"
          text="This route is curated, so everyone will see your changes."
        />
      )}
      {draft.withdrawn && (
        <Notice
          tone="perk"
          text="This route was withdrawn after a report, so it stays private."
        />
      )}
      {!draft.curated && !draft.withdrawn && (
        <Stack gap={2}>
          {choice(
            "visibility",
            "Who can see it",
            optionsFrom(VISIBILITIES, VISIBILITY_ICONS),
          )}
          <Text variant="caption" tone="muted">
            {VISIBILITY_HINTS[draft.visibility]}
          </Text>
        </Stack>
      )}
    </>
  );
};

export default Options;
