import Ask from "../../screens/diner/Ask";
import PlanDay from "../../screens/diner/PlanDay";
import Wheel from "../../screens/diner/Wheel";

export default [
  { name: "Ask", component: Ask, path: "ask", tabIcon: "chatbubble-ellipses" },
  { name: "Wheel", component: Wheel, path: "wheel" },
  { name: "PlanDay", component: PlanDay, path: "plan" },
];
