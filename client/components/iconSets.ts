// A named import is evaluated when first used, and a default import at once. Through this file,
// the first frame does not pay for fonts that it does not draw.
export { default as Feather } from "@expo/vector-icons/Feather";
export { default as Ionicons } from "@expo/vector-icons/Ionicons";
