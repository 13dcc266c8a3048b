import { useEffect, type ReactElement } from "react";

import type { Day } from "@core/dates";

import { ToastHost } from "@/components/ToastHost";
import { keepAlertsCurrent } from "@/store/alertLifecycle";

import { navigationRef } from "./navigationRef";

/** Mounted once the first screen is drawn, and for as long as the app runs. */
export function AfterFirstScreen(): ReactElement {
  useEffect(() => keepAlertsCurrent({ openDay, openNotices }), []);
  return <ToastHost />;
}

function openDay(date: Day): void {
  const params = { date, view: undefined };
  onceTabsExist(() => navigationRef.navigate("HomeTab", { screen: "Calendar", params, pop: true }));
}

function openNotices(): void {
  onceTabsExist(() =>
    navigationRef.navigate("MoreTab", { screen: "Notices", initial: false, pop: true }),
  );
}

/** The tap that starts the app can be reported before there is anywhere to go. */
function onceTabsExist(navigate: () => void): void {
  if (navigationRef.isReady()) return navigate();
  let done = false;
  const stop = navigationRef.addListener("ready", () => {
    if (done) return;
    done = true;
    stop();
    navigate();
  });
}
