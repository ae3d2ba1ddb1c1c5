export { default as RouteEditor } from "../screens/diner/RouteEditor";
export { default as Wheel } from "../screens/diner/Wheel";
export { default as ReceiptDecision } from "../screens/editor/ReceiptDecision";
export { GestureHandlerRootView as Gestures } from "react-native-gesture-handler";
