import { fieldErrors } from "@morselway/rules/input";
import { routeInput } from "@morselway/rules/routes/schemas";
import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import TextField from "../../../components/atoms/TextField/TextField";
import LeaveGuard from "../../../components/molecules/LeaveGuard/LeaveGuard";
import Screen from "../../../components/molecules/Screen/Screen";
import { newId } from "../../../device/ids";
import {
  draftChanged,
  draftSaved,
  selectDraft,
} from "../../../store/routes/draft";
import { selectRoute } from "../../../store/routes/knownRoutes";
import { deleteRoute, saveRoute } from "../../../store/routes/routeWrites";
import DeleteButton from "./DeleteButton";
import Options from "./Options";
import StopList from "./StopList";
import useStyles from "./styles";

const RouteEditor = ({ navigation }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const saved = useSelector((state) => draft.id && selectRoute(state, draft));
  const form = useRef(null);
  const [wasTried, setTried] = useState(false);
  const errors = fieldErrors(routeInput, draft);
  const shown = (wasTried && errors) || {};
  const change = (changes) => dispatch(draftChanged(changes));

  // Leaves only after a render in which the guard has stood down.
  const [exit, setExit] = useState(null);
  useEffect(() => {
    if (exit) navigation.popTo(exit.name, exit.params);
  }, [exit, navigation]);

  const save = () => {
    setTried(true);
    if (errors) return form.current.scrollTo({ y: 0 });
    const route = {
      ...draft,
      id: draft.id ?? newId(),
      chainId: draft.chainId ?? newId(),
    };
    dispatch(saveRoute(route, saved));
    dispatch(draftSaved(route));
    setExit({
      name: "RouteDetail",
      params: { id: route.id, ...(draft.date && { date: draft.date }) },
    });
  };
  const remove = () => {
    dispatch(deleteRoute(draft.id));
    setExit({ name: "Home", params: { screen: "Routes" } });
  };

  return (
    <Screen
      fixed
      title={saved ? "Edit route" : "New route"}
      footer={<Button title="Save route" icon="checkmark" onPress={save} />}
    >
      <ScrollView
        ref={form}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TextField
          label="Title"
          placeholder="Saturday by the harbour"
          value={draft.title}
          error={shown.title}
          onChangeText={(title) => change({ title })}
        />
        <TextField
          label="District"
          placeholder="Taken from your first stop"
          autoCapitalize="words"
          value={draft.district}
          error={shown.district}
          onChangeText={(district) => change({ district })}
        />
        <StopList
          draft={draft}
          error={shown.stops}
          onChange={(stops) => change({ stops })}
        />
        <Options draft={draft} onChange={change} />
        {saved && <DeleteButton title={saved.title} onDelete={remove} />}
      </ScrollView>
      <LeaveGuard when={draft.isChanged && !exit} />
    </Screen>
  );
};

export default RouteEditor;
