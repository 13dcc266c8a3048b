import { screen, within } from "@testing-library/react-native";
import fc from "fast-check";

import { formatDay } from "@core/calendar/format";

import { makeNotice, makePackage, TODAY, weeklyRows } from "../test-support/packages";
import { launchApp, resumeApp, setConnected, tap, wait } from "./test-support/launchApp";
import { phone, publish } from "./test-support/phone";
import {
  failRecords,
  fillDisk,
  finishWrites,
  mendStorage,
  runningStores,
  setUpStores,
} from "./test-support/startStores";

const STEPS = 80;
const HOUR_MS = 3_600_000;
const TYPE_NAMES = { burnable: "Burnable", cans: "Cans", plastic: "Plastic" };
const TAPPABLE = /^(button|tab|link|radio|switch|checkbox)$/;
const RESET = /Reset app|初期化|リセット/;

const pick = (list, number) => list[number % list.length];
const app = () => runningStores();

/** Every version gives every weekday other types, so that a stale or foreign day shows. */
function packageOf(version) {
  const lists = [["burnable"], ["cans", "plastic"], undefined, ["plastic"], ["cans"]];
  const week = (shift) => [0, 1, 2, 3, 4, 5, 6].map((day) => pick(lists, day + version + shift));
  return makePackage({
    version,
    collectionDays: [...weeklyRows("north-1", week(0)), ...weeklyRows("south-1", week(2))],
    notices: [makeNotice(`n${version}`, { category: "scheduleChange", affectedDates: [TODAY] })],
  });
}

/** The records that only the resident may change. */
function choices() {
  const { settings, language, favorites } = app().records();
  return { settings: { ...settings, updatedAt: null }, language, favorites };
}

let published, savedChoices;

async function tapSomething(number) {
  const targets = screen
    .queryAllByRole(TAPPABLE)
    .filter((target) => !within(target).queryByText(RESET))
    .filter((target) => !RESET.test(target.props.accessibilityLabel ?? ""));
  await tap(pick(targets, number));
}

/** Settings is two taps deep and holds most of the controls, so chance alone would neglect it. */
async function openSettings() {
  await tap(screen.getByTestId("tab-more"));
  const row = screen.queryByRole("button", { name: /^(Settings|設定)/ });
  if (row) await tap(row);
}

async function restart() {
  await launchApp();
  expect(choices()).toEqual(savedChoices);
}

/** Events that must leave the resident's choices as they were. */
const MISHAPS = {
  clockJump: (number) => resumeApp(Date.parse("2026-11-25") + (number % 3200) * HOUR_MS),
  async midnight() {
    const cityTime = (Date.now() + 9 * HOUR_MS) % (24 * HOUR_MS);
    await resumeApp(Date.now() - cityTime + 24 * HOUR_MS - 5000);
    await wait(5000);
  },
  connection: () => setConnected(!phone.connected),
  async update() {
    publish(packageOf(++published));
    await resumeApp();
  },
  async badPackage(number) {
    const next = { ...packageOf(published + 1), version: 1000 };
    publish(next);
    phone.served["package.json"] = pick(
      [
        "<html>Sign in</html>",
        JSON.stringify(next).slice(0, -50),
        JSON.stringify({ ...next, wasteTypes: [] }),
      ],
      number,
    );
    await resumeApp();
  },
  corruptFile(number) {
    const uri = pick([...phone.files.keys()], number);
    phone.files.set(uri, phone.files.get(uri).slice(0, 40));
  },
  fullStorage() {
    fillDisk();
    failRecords("write");
  },
  recovery,
};

const RESTARTS = {
  restart,
  async corruptRecord(number) {
    // Room is made first: an entry that was never mended leaves nothing to fall back on.
    mendStorage();
    phone.records.set(pick([...phone.records.keys()], number), '{"state":');
    await restart();
  },
};

async function recovery() {
  mendStorage();
  publish(packageOf(++published));
  await setConnected(true);
  await resumeApp();
  expect(app().content().version).toBe(published);
}

function expectRightDay(card) {
  const today = new Date(Date.now() + 9 * HOUR_MS).toISOString().slice(0, 10);
  const { settings, language } = app().records();
  const { collectionDays, calendarFrom, calendarTo } = packageOf(app().content().version);
  const row = collectionDays.find(
    ({ areaId, date }) => areaId === settings.areaId && date === today,
  );
  const shows = (text) =>
    within(card).queryAllByText(text, { includeHiddenElements: true }).length > 0;

  expect(Object.keys(TYPE_NAMES).filter((id) => shows(TYPE_NAMES[id]))).toEqual(
    row?.wasteTypeIds ?? [],
  );
  expect(shows(formatDay(today, language ?? "en"))).toBe(true);
  if (language !== "ja" && !row) {
    const covered = today >= calendarFrom && today <= calendarTo;
    expect(shows(covered ? "No collection" : "Schedule not yet published")).toBe(true);
  }
}

const anyStep = fc.tuple(
  fc.oneof(
    { weight: 15, arbitrary: fc.constant("tap") },
    { weight: 1, arbitrary: fc.constant("openSettings") },
    { weight: 8, arbitrary: fc.constantFrom(...Object.keys(MISHAPS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(RESTARTS)) },
  ),
  fc.nat(),
);

test("random taps and mishaps never give a blank screen, a wrong day or lost choices", async () => {
  published = 1;
  const stores = await setUpStores(packageOf(published));
  stores.updateSettings({ dayBeforeTime: "20:15" });
  stores.updateRecords(() => ({ favorites: [{ itemId: "umbrella", addedAt: TODAY }] }));
  await finishWrites();
  await launchApp();
  savedChoices = choices();

  const taken = [];
  let daysChecked = 0;
  const steps = fc.sample(anyStep, { numRuns: STEPS, unbiased: true });
  for (const [name, number] of [...steps, ["recovery"], ["restart"]]) {
    taken.push(name);
    try {
      const before = choices();
      await { tap: tapSomething, openSettings, ...MISHAPS, ...RESTARTS }[name](number);
      if (name in MISHAPS) expect(choices()).toEqual(before);
      if (!app().useRecordsStatus.getState().unsaved) savedChoices = choices();

      expect(screen.queryAllByRole("heading").length).toBeGreaterThan(0);
      expect(screen.queryByText(/Something went wrong|問題が発生しました/)).toBeNull();
      // Home is checked behind other screens too, since one tap brings it back.
      const card = screen.queryByTestId("today-card", { includeHiddenElements: true });
      if (!card) continue;
      expectRightDay(card);
      daysChecked++;
    } catch (error) {
      error.message = `After ${taken.join(", ")}:\n${error.message}`;
      throw error;
    }
  }
  expect(daysChecked).toBeGreaterThan(0);
});
