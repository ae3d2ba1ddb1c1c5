import { editorEndpoints } from "./editorEndpoints.js";
import { venueEndpoints } from "./endpoints.js";

export default { endpoints: [venueEndpoints, editorEndpoints] };
