import { Platform, type Role } from "react-native";

/** iOS has no trait for a tab, and VoiceOver would read one as plain text. */
export const TAB_ROLE: Role = Platform.OS === "ios" ? "button" : "tab";
