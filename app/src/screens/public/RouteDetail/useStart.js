import { chooseStart } from "@morselway/rules/routes/timetable";
import { useRoute } from "@react-navigation/native";
import useNow from "../../../utils/useNow";

/** The day and time that the screen shows the route for. */
const useStart = (route) => chooseStart(route, useRoute().params, useNow());

export default useStart;
