import { pageQuery } from "@morselway/rules/input";
import {
  heldReceipt,
  heldReceiptsPage,
  receiptDecision,
} from "@morselway/rules/reviews/desk";
import { refusal } from "../fakeApi";

const STATUS_AFTER = { verify: "verified", reject: "rejected" };

export default ({ data, on }) => {
  data.heldReceipts = [];

  const isWaiting = ({ review }) => review.status === "pending";
  const find = ({ params }) => {
    const receipt = data.heldReceipts.find(({ id }) => id === params.id);
    if (!receipt)
      throw refusal(404, "no_such_receipt", "That receipt is no longer there.");
    return receipt;
  };

  on(
    "GET /editor/receipts",
    { query: pageQuery, response: heldReceiptsPage },
    ({ query: { cursor = "", limit } }) => {
      const rest = data.heldReceipts.filter(
        (receipt) => isWaiting(receipt) && receipt.id > cursor,
      );
      return {
        receipts: rest.slice(0, limit),
        next: rest.length > limit ? rest[limit - 1].id : null,
      };
    },
  );
  on("GET /editor/receipts/:id", { response: heldReceipt }, find);
  on("GET /editor/receipts/:id/image", {}, () => "");
  on(
    "POST /editor/receipts/:id/decision",
    { body: receiptDecision, response: heldReceipt },
    (request) => {
      const receipt = find(request);
      if (!isWaiting(receipt))
        throw refusal(409, "already_decided", "This has already been decided.");
      receipt.review.status = STATUS_AFTER[request.body.action];
      return receipt;
    },
  );
};
