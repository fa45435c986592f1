/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

// The package's index would also bundle its circles and pies.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
