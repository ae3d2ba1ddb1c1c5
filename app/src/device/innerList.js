import { Platform } from "react-native";

/** Props for a list inside a ScrollView. In a browser, one that can't scroll also stops swipes reaching its parent. */
export const INNER_LIST = { scrollEnabled: Platform.OS === "web" };
