import { enabledTypeIds } from "@core/alerts/alertTypes";

import { newProcess } from "../test-support/launchApp";
import { killProcess, phone } from "../test-support/phone";
import {
  failRecords,
  finishWrites,
  mendStorage,
  RECORDS_KEY,
  runningStores,
  setUpStores,
  SPARE_RECORDS_KEY,
  startStores,
} from "../test-support/startStores";

const BOTH_KEYS = [RECORDS_KEY, SPARE_RECORDS_KEY];
const favorites = [{ itemId: "umbrella", addedAt: "2027-01-05T00:00:00.000Z" }];

let app, saved, entries;
beforeEach(async () => {
  app = await setUpStores();
  app.updateSettings({ dayBeforeTime: "20:15" });
  app.updateRecords(() => ({ favorites }));
  await finishWrites();
  saved = app.records();
  entries = new Map(phone.records);
});

function editEntries(change) {
  const stored = JSON.parse(entries.get(RECORDS_KEY));
  change(stored);
  for (const key of BOTH_KEYS) phone.records.set(key, JSON.stringify(stored));
}

test("nothing is written before the records have loaded, nor by loading them", async () => {
  newProcess();
  app = runningStores();
  const steps = new Set();
  phone.beforeRecordStep = (step) => {
    steps.add(step);
    return new Promise((resume) => setTimeout(resume, 500));
  };
  app.updateRecords(() => ({ language: "ja" }));
  void app.loadRecords();
  app.updateRecords(() => ({ favorites: [] }));
  await jest.advanceTimersByTimeAsync(5000);
  expect([...steps]).toEqual(["read"]);
  expect(app.records()).toEqual(saved);
});

test("records that cannot be read are not overwritten, and open once they can be", async () => {
  failRecords("read");
  app = await startStores();
  expect(app.useRecordsStatus.getState().phase).toBe("unreadable");
  await app.chooseArea("south-1");
  await finishWrites();
  expect(phone.records).toEqual(entries);

  mendStorage();
  expect(await app.loadStoredState()).toBe(true);
  expect(app.records()).toEqual(saved);
  expect(app.content().area.id).toBe("north-1");
});

test("an entry that cannot be read is not replaced by the other", async () => {
  phone.records.set(SPARE_RECORDS_KEY, entries.get(RECORDS_KEY).replace("20:15", "20:00"));
  phone.beforeRecordStep = (step, key) => {
    if (step === "read" && key === RECORDS_KEY) throw new Error("Could not read");
  };
  app = await startStores();
  await finishWrites();
  expect(app.records().favorites).toEqual(favorites);
  expect(phone.records.get(RECORDS_KEY)).toBe(entries.get(RECORDS_KEY));
});

test.each(["", '{"state":{"sett', "null", "[]", '{"state":{},"version":1}'])(
  "either entry turning into %j loses nothing, and is mended",
  async (text) => {
    for (const key of BOTH_KEYS) {
      phone.records.set(key, text);
      expect((await startStores()).records()).toEqual(saved);
      await finishWrites();
      expect(phone.records).toEqual(entries);
    }
  },
);

test("when both entries are corrupt, setup can start again", async () => {
  for (const key of BOTH_KEYS) phone.records.set(key, "{");
  app = await startStores();
  expect(app.records().settings).toBeNull();
  await app.chooseArea("south-1");
  await finishWrites();
  expect((await startStores()).content().area.id).toBe("south-1");
});

test("a faulty field or list entry costs only itself", async () => {
  editEntries(({ state }) => {
    state.settings.sameDayTime = "25:00";
    state.favorites.unshift({ itemId: 7 }, null);
    state.readNotices = "none";
  });
  expect((await startStores()).records()).toEqual(saved);
});

test.each([undefined, "burnable"])("enabled types that read as %j do not mute all", async (ids) => {
  editEntries(({ state }) => {
    Object.assign(state.settings, { alertTypeIds: ids, seenTypeIds: ["burnable", "cans"] });
  });
  app = await startStores();
  expect(enabledTypeIds(app.content(), app.records().settings)).toContain("burnable");
});

test("records that another release wrote keep all that this one knows", async () => {
  editEntries((stored) => {
    stored.version++;
    stored.state.unknownList = [1];
  });
  expect((await startStores()).records()).toEqual(saved);
});

test("a failed write is reported, and tried again on coming back to the app", async () => {
  app.keepCurrent();
  failRecords("write");
  app.updateSettings({ sameDayTime: "05:45" });
  await finishWrites();
  expect(app.useRecordsStatus.getState().unsaved).toBe(true);

  mendStorage();
  phone.listeners.appState.forEach((listener) => listener("active"));
  await finishWrites();
  expect(app.useRecordsStatus.getState().unsaved).toBe(false);
  expect((await startStores()).records().settings.sameDayTime).toBe("05:45");
});

test.each([
  [RECORDS_KEY, "06:30"],
  [SPARE_RECORDS_KEY, "05:45"],
])("a kill before writing %s leaves whole records", async (fatalKey, sameDayTime) => {
  phone.beforeRecordStep = (_step, key) => key === fatalKey && killProcess();
  app.updateSettings({ sameDayTime: "05:45" });
  await finishWrites();
  mendStorage();
  expect((await startStores()).records()).toMatchObject({ favorites, settings: { sameDayTime } });
});
