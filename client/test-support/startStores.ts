import { calendarDay } from "@core/calendar/calendarDay";

import { makePackage, TODAY, weeklyRows } from "../../test-support/packages";
import { newProcess } from "./launchApp";
import { phone, publish } from "./phone";

export const RECORDS_KEY = "gomi-calendar.records";
export const SPARE_RECORDS_KEY = `${RECORDS_KEY}.spare`;

/** The stores of the running process. */
export function runningStores() {
  const stores = {
    ...require("../store/contentStore"),
    ...require("../store/lifecycle"),
    ...require("../store/partsStore"),
    ...require("../store/recordsStore"),
    ...require("../store/refreshStore"),
    ...require("../store/setupStore"),
  };
  const content = () => stores.useContentStore.getState().content;
  return {
    ...stores,
    content,
    records: () => stores.useRecordsStore.getState(),
    typeIdsOn: (date) => calendarDay(content(), date).types.map(({ id }) => id),
  };
}

/** Starts a new process with no screens, as far as reading what is stored. */
export async function startStores() {
  newProcess();
  const app = runningStores();
  await app.loadStoredState();
  return app;
}

/** Publishes the package, downloads it and chooses an area, with no screens. */
export async function setUpStores(content = makePackage(), areaId = content.areas[0].id) {
  publish(content);
  const app = await startStores();
  await app.refreshContent();
  await app.chooseArea(areaId);
  await finishWrites();
  return app;
}

export const finishWrites = () => jest.advanceTimersByTimeAsync(0);

/** A package in which `north-1` has only this type on TODAY's weekday. */
export const packageWithToday = (version, typeId) =>
  makePackage({
    version,
    collectionDays: weeklyRows("north-1", { [new Date(TODAY).getUTCDay()]: [typeId] }),
  });

export const fileNames = () => [...phone.files.keys()].map((uri) => uri.split("/").at(-1)).sort();

/** The address of the stored file that holds a part: "package", "area", "city", "items"… */
export const uriOfPart = (part) =>
  [...phone.files.keys()].find((uri) => uri.endsWith(`.${part}.json`));

/** Makes every write to a file fail halfway. */
export function fillDisk() {
  phone.beforeFileStep = (step) => {
    if (step === "finish writing") throw new Error("No space left on device");
  };
}

/** Makes every "read" or every "write" of the records fail. */
export function failRecords(failingStep) {
  phone.beforeRecordStep = (step) => {
    if (step === failingStep) throw new Error(`Could not ${step}`);
  };
}

export function mendStorage() {
  phone.beforeFileStep = () => {};
  phone.beforeRecordStep = () => {};
}
