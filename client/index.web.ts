import "./src/services/startup/setUp";
import "./global.css";
import { AppRegistry } from "react-native";
import { App } from "./src/App";

// Expo's `registerRootComponent` would bring Metro's loader with it.
AppRegistry.registerComponent("main", () => App);
AppRegistry.runApplication("main", { rootTag: document.getElementById("root") });
