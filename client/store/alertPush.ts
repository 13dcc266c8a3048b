import { oneAtATime } from "@/services/oneAtATime";
import { pushService } from "@/services/pushService";

import { updateSettings, useRecordsStore } from "./recordsStore";

const inTurn = oneAtATime();

const isWanted = (): boolean => useRecordsStore.getState().settings?.urgentPushEnabled === true;

function saveToken(pushToken: string | null): void {
  const { settings } = useRecordsStore.getState();
  if (settings && settings.pushToken !== pushToken) updateSettings({ pushToken });
}

export const registerPush = (): Promise<void> =>
  inTurn(async () => {
    if (!isWanted()) return;
    const token = await pushService.register();
    // A failure says nothing against a token already held.
    if (token !== null && isWanted()) saveToken(token);
  });

/** If it fails the token stays saved, which makes the next launch try again. */
export const unregisterPush = (): Promise<void> =>
  inTurn(async () => {
    await pushService.unregister();
    saveToken(null);
  }).catch(() => {});
