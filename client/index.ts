import { registerRootComponent } from "expo";

import App from "./App";
import { defineAlertHandlers } from "./store/alertEntry";

defineAlertHandlers();
registerRootComponent(App);
