import drafts from "./drafts";
import reporting from "./reporting";

export default { slices: [reporting], storedSlices: [drafts] };
