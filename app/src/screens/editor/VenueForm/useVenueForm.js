import { checkDraft, draftOf } from "@morselway/rules/venues/draft";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { showError, showNotice } from "../../../utils/toast";
import { useSaveVenueMutation } from "./api";

const useVenueForm = (venue) => {
  const navigation = useNavigation();
  const [original] = useState(() => draftOf(venue));
  const [draft, setDraft] = useState(original);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [save, { isLoading, isSuccess }] = useSaveVenueMutation();
  const { changes, errors, isChanged } = checkDraft(draft, original);

  // Leaves only once the guard against losing changes is down.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submit = async () => {
    setSubmitted(true);
    if (errors) return;
    const { data, error } = await save({ id: venue?.id, data: changes });
    if (error) showError(error.message);
    else showNotice(`Saved ${data.name}`);
  };

  const shownErrors = (wasSubmitted && errors) || {};
  const setter = (name) => (value) =>
    setDraft((current) => ({ ...current, [name]: value }));
  return {
    choice: (name) => ({ value: draft[name], onChange: setter(name) }),
    text: (name) => ({
      value: draft[name],
      onChangeText: setter(name),
      error: shownErrors[name],
    }),
    problems: Object.values(shownErrors),
    hasUnsavedChanges: isChanged && !isSuccess,
    isSaving: isLoading,
    submit,
  };
};

export default useVenueForm;
