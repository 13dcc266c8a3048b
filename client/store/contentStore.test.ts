import { makePackage, TODAY } from "../../test-support/packages";
import { phone, publish } from "../test-support/phone";
import {
  fillDisk,
  finishWrites,
  packageWithToday,
  setUpStores,
  startStores,
  uriOfPart,
} from "../test-support/startStores";

const DERIVED = ["area", "city", "items", "faqs"];
const edit = (uri, change) => phone.files.set(uri, change(phone.files.get(uri)));
const derivedFiles = () => DERIVED.map((part) => phone.files.get(uriOfPart(part)));

function failFileReads() {
  phone.beforeFileStep = (step) => {
    if (step === "read") throw new Error("Input/output error");
  };
}

test("launch and its check for updates read only the area's slice, and write nothing", async () => {
  await setUpStores();
  const steps = [];
  phone.beforeFileStep = (step, uri) => step !== "list" && steps.push(`${step} ${uri}`);
  const app = await startStores();
  await app.refreshContent();
  expect(new Set(steps)).toEqual(new Set([`read ${uriOfPart("area")}`]));
  expect(phone.files.get(uriOfPart("area"))).not.toContain("south-1");
  expect(app.typeIdsOn(TODAY)).toEqual(["cans", "plastic"]);
});

test.each([
  ["missing", (uri) => phone.files.delete(uri)],
  ["empty", (uri) => edit(uri, () => "")],
  ["cut off", (uri) => edit(uri, (text) => text.slice(0, -20))],
  ["null", (uri) => edit(uri, () => "null")],
  ["of another format", (uri) => edit(uri, (text) => text.replace(/"\[\d+,/, '"[0,'))],
  ["of another version", (uri, stale) => edit(uri, () => stale)],
])("derived files that are %s are rebuilt with no connection", async (_, damage) => {
  let app = await setUpStores(makePackage({ items: [] }));
  const stale = derivedFiles();
  publish(packageWithToday(2, "burnable"));
  await app.refreshContent();
  const sound = derivedFiles();
  DERIVED.forEach((part, at) => damage(uriOfPart(part), stale[at]));
  expect(derivedFiles()).not.toEqual(sound);
  phone.connected = false;

  app = await startStores();
  expect(app.typeIdsOn(TODAY)).toEqual(["burnable"]);
  expect(derivedFiles()).toEqual(sound);
});

test("another area's slice is never shown, even when the disk is too full to replace it", async () => {
  let app = await setUpStores();
  const northSlice = [uriOfPart("area"), phone.files.get(uriOfPart("area"))];
  fillDisk();
  await app.chooseArea("south-1");
  await finishWrites();
  expect(app.typeIdsOn(TODAY)).toEqual([]);

  phone.files.set(...northSlice);
  app = await startStores();
  expect([app.content().area.id, app.typeIdsOn(TODAY)]).toEqual(["south-1", []]);
});

test("what is shown outlives unreadable files, but does not stand in for another area", async () => {
  const app = await setUpStores();
  failFileReads();
  await app.loadContent();
  expect(app.content().area.id).toBe("north-1");
  await app.chooseArea("south-1");
  expect(app.content()).toBeNull();
});

test("a stored package that is damaged is downloaded again at the same version", async () => {
  await setUpStores();
  for (const uri of phone.files.keys()) edit(uri, (text) => text.slice(0, 100));
  const app = await startStores();
  expect(app.content()).toBeNull();
  expect(await app.refreshContent()).toEqual({ kind: "updated" });
  expect(app.typeIdsOn(TODAY)).toEqual(["cans", "plastic"]);
});

test("a copy that takes a damaged one's name is downloaded only once", async () => {
  await setUpStores();
  for (const uri of phone.files.keys()) edit(uri, () => "");
  const app = await startStores();
  phone.files.clear();
  expect(await app.refreshContent()).toEqual({ kind: "updated" });
  expect(await app.refreshContent()).toEqual({ kind: "upToDate" });
});

test("a rebuild also replaces a damaged part that is already in memory", async () => {
  const app = await setUpStores();
  edit(uriOfPart("items"), (text) => JSON.stringify({ ...JSON.parse(text), data: [null] }));
  await app.loadPart("items");
  await app.rebuildContent();
  await app.loadPart("items");
  expect(app.usePartsStore.getState().items.data).toEqual(makePackage().items);
});

test("a rebuild that finds no sound package lets go of the content that it doubted", async () => {
  const app = await setUpStores();
  edit(uriOfPart("package"), () => "");
  await app.rebuildContent();
  expect(app.content()).toBeNull();
});
