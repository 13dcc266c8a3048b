import { MAX_PACKAGE_BYTES } from "@core/content/problems";

import { makePackage, TODAY } from "../../test-support/packages";
import { response } from "../test-support/fakeNetwork";
import { killProcess, never, phone, publish } from "../test-support/phone";
import {
  fileNames,
  fillDisk,
  finishWrites,
  mendStorage,
  packageWithToday,
  setUpStores,
  startStores,
} from "../test-support/startStores";

const OLD = [5, ["cans"]];
const NEW = [6, ["burnable"]];
const update = packageWithToday(6, "burnable");
const inUse = (app) => [app.content().version, app.typeIdsOn(TODAY)];
const serve = (file, answer) => () => (phone.served[file] = answer);
const unreachable = (kind) => ({ kind: "unreachable", cause: { kind } });
const rejected = (code) => ({ kind: "rejected", problem: { code } });
const filesOf = (version) =>
  ["area", "city", "faqs", "items", "package"].map((part) =>
    expect.stringMatching(`^\\d+-v${version}-\\w+\\.${part}\\.json$`),
  );

let app;
beforeEach(async () => {
  app = await setUpStores(packageWithToday(5, "cans"));
  publish(update);
});

test.each([
  ["no connection", () => (phone.connected = false), unreachable("network")],
  ...["version.json", "package.json"].flatMap((file) => [
    [`a 503 for ${file}`, serve(file, () => response(503, "")), unreachable("status")],
    [`HTML for ${file}`, serve(file, "<html>Sign in</html>"), unreachable("notJson")],
    [
      `a cut-off ${file}`,
      () => (phone.served[file] = phone.served[file].slice(0, -2)),
      unreachable("notJson"),
    ],
    [`headers of ${file} that never come`, serve(file, never), unreachable("timeout")],
    [`a ${file} that hangs`, serve(file, () => response(200, never)), unreachable("timeout")],
  ]),
  [
    "a bad package",
    () => publish({ ...update, calendarTo: "2020-01-01" }),
    rejected("reversedRange"),
  ],
  [
    "a package that is too large",
    serve("package.json", () => response(200, never, { "content-length": MAX_PACKAGE_BYTES + 1 })),
    rejected("tooLarge"),
  ],
  ...[4, 5].map((version) => [
    `a package of version ${version} behind a newer version.json`,
    serve("package.json", JSON.stringify({ ...update, version })),
    { kind: "notReady" },
  ]),
  ["a full disk", fillDisk, { kind: "notSaved" }],
])("%s leaves the last good copy in use, until a refresh works", async (_, fault, expected) => {
  const filesBefore = new Map(phone.files);
  fault();
  const outcome = app.refreshContent();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject(expected);
  expect(app.isOffline(app.useRefreshStore.getState())).toBe(expected.kind === "unreachable");
  expect(inUse(app)).toEqual(OLD);
  expect(phone.files).toEqual(filesBefore);
  app = await startStores();
  expect(inUse(app)).toEqual(OLD);

  mendStorage();
  phone.connected = true;
  publish(update);
  expect(await app.refreshContent()).toEqual({ kind: "updated" });
  expect(inUse(app)).toEqual(NEW);
});

test.each([
  ["a kill", killProcess],
  [
    "a failure",
    () => {
      throw new Error("Input/output error");
    },
  ],
])("%s at each step of saving leaves one whole copy in use", async (_, fault) => {
  const filesBefore = new Map(phone.files);
  const versionsSeen = new Set();
  // It ends with the first save that is over before its faulty step comes.
  for (let faultyStep = 1, steps = 0; steps >= faultyStep - 1; faultyStep++) {
    phone.files = new Map(filesBefore);
    app = await startStores();
    steps = 0;
    phone.beforeFileStep = () => ++steps === faultyStep && fault();
    void app.refreshContent();
    await finishWrites();
    mendStorage();

    app = await startStores();
    expect([OLD, NEW]).toContainEqual(inUse(app));
    versionsSeen.add(app.content().version);
    await app.loadPart("items");
    expect(app.usePartsStore.getState().items.data).toEqual(update.items);

    await app.refreshContent();
    expect(inUse(app)).toEqual(NEW);
    publish(packageWithToday(7, "plastic"));
    await app.refreshContent();
    expect(fileNames()).toEqual(filesOf(7));
    publish(update);
  }
  expect([...versionsSeen]).toEqual([5, 6]);
});

test("a second and a third update each replace the copy before", async () => {
  for (const [version, typeId] of [
    [6, "burnable"],
    [7, "plastic"],
    [10, "cans"],
  ]) {
    publish(packageWithToday(version, typeId));
    expect(await app.refreshContent()).toEqual({ kind: "updated" });
    expect(inUse(app)).toEqual([version, [typeId]]);
    expect(fileNames()).toEqual(filesOf(version));
  }
  expect(inUse(await startStores())).toEqual([10, ["cans"]]);
});

test.each([4, 5])("a published version of %i is not downloaded", async (version) => {
  publish({ ...update, version });
  phone.requests = [];
  expect(await app.refreshContent()).toEqual({ kind: "upToDate" });
  expect(phone.requests).toEqual([expect.stringMatching(/\/version\.json\?t=\d+$/)]);
});

test("an older package is not taken when the folder cannot be listed for a moment", async () => {
  publish(makePackage({ version: 4 }));
  phone.beforeFileStep = () => {
    mendStorage();
    throw new Error("Input/output error");
  };
  await app.refreshContent();
  expect(inUse(app)).toEqual(OLD);
});

test("refreshes that overlap share one download", async () => {
  phone.requests = [];
  await Promise.all([app.refreshContent(), app.refreshContent()]);
  expect(phone.requests).toHaveLength(2);
});

test("coming back to the app during a check that then fails checks again", async () => {
  phone.served["version.json"] = never;
  app.keepCurrent();
  await finishWrites();
  publish(update);
  phone.listeners.appState.forEach((listener) => listener("active"));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(inUse(app)).toEqual(NEW);
  expect(app.isOffline(app.useRefreshStore.getState())).toBe(false);
});
