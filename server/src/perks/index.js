import { cardEndpoints } from "./cardEndpoints.js";
import { editorEndpoints } from "./editorEndpoints.js";
import { staffEndpoints } from "./staffEndpoints.js";

export default { endpoints: [cardEndpoints, staffEndpoints, editorEndpoints] };
