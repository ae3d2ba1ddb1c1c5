import { blockEndpoints, reportEndpoints } from "./endpoints.js";

export default { endpoints: [reportEndpoints, blockEndpoints] };
