import ReceiptDecision from "../../screens/editor/ReceiptDecision";
import ReceiptQueue from "../../screens/editor/ReceiptQueue";

const gate = {
  role: "editor",
  title: "Receipts",
  icon: "receipt-outline",
  text: "Editors check held receipts here.",
};

export default [
  {
    name: "ReceiptQueue",
    component: ReceiptQueue,
    path: "editor/receipts",
    gate,
  },
  {
    name: "ReceiptDecision",
    component: ReceiptDecision,
    path: "editor/receipts/:id",
    gate,
  },
];
