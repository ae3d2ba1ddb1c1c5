import { deskEndpoints } from "./desk/endpoints.js";
import { confirmDinerTags } from "./dinerTags.js";
import { reviewEndpoints } from "./endpoints.js";
import { forgetOldReceipts } from "./retention.js";
import { uploadEndpoints } from "./uploadEndpoints.js";
import { sweepUnreadReceipts } from "./verification/queue.js";
import { verifyReceipt } from "./verification/verifyReceipt.js";

export default {
  endpoints: [reviewEndpoints, uploadEndpoints, deskEndpoints],
  jobs: {
    verifyReceipt: { slow: true, run: verifyReceipt },
    confirmDinerTags: { run: confirmDinerTags },
    sweepUnreadReceipts: { schedule: "* * * * *", run: sweepUnreadReceipts },
    forgetOldReceipts: { schedule: "23 * * * *", run: forgetOldReceipts },
  },
};
