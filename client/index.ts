import "./src/services/startup/setUp";
import "./global.css";
import { registerRootComponent } from "expo";
import { App } from "./src/App";

registerRootComponent(App);
