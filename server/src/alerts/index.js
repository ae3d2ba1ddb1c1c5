import { alertEndpoints } from "./endpoints.js";

export default { endpoints: alertEndpoints };
