import ReceiptQueue from "../../screens/editor/ReceiptQueue";
import { deferred } from "../deferred";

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
    component: deferred("ReceiptDecision"),
    path: "editor/receipts/:id",
    gate,
  },
];
