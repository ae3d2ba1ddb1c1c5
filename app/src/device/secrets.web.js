// Browsers have no keychain. The server's content security policy keeps foreign scripts out.
export { default } from "@react-native-async-storage/async-storage";
