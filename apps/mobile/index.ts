import "@/services/polyfills";
import "@/services/keyboard/choiceKeys";
// The system may start the app with no screen, just to hand it positions, so their task is defined here.
import "@/services/rides/positions";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";

registerRootComponent(App);
