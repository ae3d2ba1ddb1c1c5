import drafts from "./drafts";

export default { storedSlices: [drafts] };
