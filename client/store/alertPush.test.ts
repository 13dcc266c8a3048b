import { TODAY, TOMORROW, makePackage } from "../../test-support/packages";
import { at, bodiesFor, idle, resumeAlerts, setUpAlerts } from "../test-support/alertProcess";
import {
  PUSH,
  app,
  pendingAlerts,
  system,
  tapNotification,
} from "../test-support/fakeNotifications";
import { newProcess } from "../test-support/launchApp";
import { never, phone, publish } from "../test-support/phone";
import { uriOfPart } from "../test-support/startStores";

const cansOn = (date) =>
  makePackage({
    version: 2,
    collectionDays: [{ areaId: "north-1", date, wasteTypeIds: ["cans"] }],
  });

describe("push", () => {
  const token = (stores) => stores.useRecordsStore.getState().settings.pushToken;

  test("by default no token is asked for", async () => {
    const stores = await setUpAlerts();
    expect([token(stores), system().pushRegistered]).toEqual([null, false]);
  });

  test("the phone's registration follows the switch, and ends with a reset", async () => {
    phone.extra = { devicePush: true };
    const stores = await setUpAlerts();
    expect(token(stores)).toBe("device-token");
    stores.updateSettings({ urgentPushEnabled: false });
    await idle();
    expect([token(stores), system().pushRegistered]).toEqual([null, false]);
    stores.updateSettings({ urgentPushEnabled: true });
    await idle();
    expect(system().pushRegistered).toBe(true);
    void stores.resetApp();
    await idle();
    expect(system().pushRegistered).toBe(false);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("E_REGISTRATION_FAILED"))],
    ["hangs", never],
  ])("a registration that %s holds nothing up, and is tried again", async (_how, getPushToken) => {
    phone.extra = { devicePush: true };
    const working = system().getPushToken;
    system().getPushToken = getPushToken;
    const stores = await setUpAlerts();
    expect([token(stores), pendingAlerts().length]).toEqual([null, 60]);
    await jest.advanceTimersByTimeAsync(15_000);
    system().getPushToken = working;
    await resumeAlerts();
    expect(token(stores)).toBe("device-token");
  });

  test("an arrival refreshes, and a tap that is reported twice opens Notices once", async () => {
    phone.extra = { devicePush: true };
    const { openDay, openNotices } = await setUpAlerts();
    publish(cansOn(TOMORROW));
    app().arrivals.forEach((listener) => listener({ request: PUSH }));
    await idle();
    expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Cans", "Today: Cans"]);
    expect(openNotices).not.toHaveBeenCalled();
    tapNotification(PUSH);
    tapNotification(PUSH);
    expect(openNotices).toHaveBeenCalledTimes(1);
    expect(openDay).not.toHaveBeenCalled();
  });
});

describe("the background task", () => {
  /** Starts a process with no screen, as the system does, and gives the task's result so far. */
  async function runTask(time) {
    newProcess();
    jest.setSystemTime(time);
    require("./alertEntry").defineAlertHandlers();
    const [name] = system().registeredTasks;
    let result = "running";
    void app()
      .tasks.get(name)()
      .then((code) => (result = code === 1 ? "success" : "failed"));
    await idle();
    return result;
  }

  test("tops up from the stored copy before the server answers", async () => {
    await setUpAlerts();
    const last = pendingAlerts().at(-1).fireAt;
    phone.served["version.json"] = never;
    expect(await runTask(at("2027-01-15", "03:00"))).toBe("running");
    expect(pendingAlerts()).toHaveLength(60);
    expect(pendingAlerts().at(-1).fireAt).toBeGreaterThan(last);
  });

  test("brings a new schedule into the alerts", async () => {
    await setUpAlerts();
    publish(cansOn(TOMORROW));
    expect(await runTask(at(TODAY, "15:00"))).toBe("success");
    expect(pendingAlerts().map(({ body }) => body)).toEqual(["Tomorrow: Cans", "Today: Cans"]);
  });

  test("cancels nothing when the records cannot be read", async () => {
    await setUpAlerts();
    phone.beforeRecordStep = () => Promise.reject(new Error("The device is locked"));
    expect(await runTask(at(TODAY, "15:00"))).toBe("failed");
    expect(pendingAlerts()).toHaveLength(60);
  });

  test("that fails on a damaged file does not stop later reschedules", async () => {
    await setUpAlerts();
    const slice = JSON.parse(phone.files.get(uriOfPart("area")));
    slice.data.wasteTypes = null;
    phone.files.set(uriOfPart("area"), JSON.stringify(slice));
    system().pending.clear();
    expect(await runTask(at(TODAY, "15:00"))).toBe("failed");
    await require("./contentStore").rebuildContent();
    await require("./alertsStore").rescheduleAlerts();
    expect(pendingAlerts()).toHaveLength(60);
  });

  test("is not registered where the system restricts it", async () => {
    system().backgroundAvailable = false;
    await setUpAlerts();
    expect([system().registeredTasks.size, pendingAlerts().length]).toEqual([0, 60]);
  });
});
