import appearance from "./appearance";
import preferences from "./preferences";
import session from "./session";

export default { slices: [session], storedSlices: [appearance, preferences] };
