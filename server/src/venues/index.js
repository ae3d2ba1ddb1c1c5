import { venueEndpoints } from "./endpoints.js";

export default { endpoints: [venueEndpoints] };
