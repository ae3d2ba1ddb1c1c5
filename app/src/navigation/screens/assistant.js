import Ask from "../../screens/diner/Ask";
import PlanDay from "../../screens/diner/PlanDay";
import { deferred } from "../deferred";

export default [
  { name: "Ask", component: Ask, path: "ask", tabIcon: "chatbubble-ellipses" },
  { name: "Wheel", component: deferred("Wheel"), path: "wheel" },
  { name: "PlanDay", component: PlanDay, path: "plan" },
];
