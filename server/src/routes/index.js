import { editingEndpoints } from "./endpoints/editing.js";
import { followingEndpoints } from "./endpoints/following.js";
import { readingEndpoints } from "./endpoints/reading.js";
import { suggestingEndpoints } from "./endpoints/suggesting.js";

export default {
  endpoints: [
    readingEndpoints,
    editingEndpoints,
    followingEndpoints,
    suggestingEndpoints,
  ],
};
