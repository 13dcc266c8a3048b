import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { askPermission, openNotificationSettings, useAlertsStore } from "@/store/alertsStore";

/** Why alerts cannot ring, and the way to let them. "Later" is not a refusal, so it can still ask. */
export function PermissionNotice(): ReactElement | null {
  const text = useText(settingsText);
  const permission = useAlertsStore((state) => state.permission);

  if (permission === "unsupported")
    return <Banner tone="info" icon="smartphone" text={text.phoneOnly} />;
  if (permission === "canAsk")
    return (
      <>
        <Banner icon="bell-off" text={text.notAsked} />
        <Button label={text.allow} onPress={() => void askPermission()} />
      </>
    );
  if (permission === "denied")
    return (
      <>
        <Banner icon="bell-off" text={text.notificationsOff} detail={text.notificationsOffHint} />
        <Button label={text.openSystemSettings} onPress={() => void openNotificationSettings()} />
      </>
    );
  return null;
}
