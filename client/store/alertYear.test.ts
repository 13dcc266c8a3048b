import fc from "fast-check";

import { DAY_MS, addDays, eachDay, makeTime } from "@core/dates";

import { makePackage, makeType } from "../../test-support/packages";
import { at, idle, launchAlerts, resumeAlerts, setUpAlerts } from "../test-support/alertProcess";
import { deliveredAlerts, pendingAlerts, system } from "../test-support/fakeNotifications";
import { killProcess, phone, publish, resetPhone } from "../test-support/phone";

const TYPES = ["Burnable", "Cans", "Plastic", "Glass"];
const AREAS = ["north-1", "south-1"];
const [FROM, TO] = ["2027-01-01", "2028-02-29"];
const STEPS = 40;

const time = fc.tuple(fc.nat(23), fc.nat(59)).map(([hours, minutes]) => makeTime(hours, minutes));
/** The types of each day in a cycle that repeats. */
const cycle = fc.array(fc.subarray(TYPES), { minLength: 3, maxLength: 11 });
const step = fc.record({
  dayInStep: fc.nat(8),
  time,
  opening: fc.constantFrom("resume", "resume", "resume", "resume", "launch", "killed"),
  fault: fc.constantFrom("none", "none", "offline", "dropped", "flaky", "invalid"),
  update: fc.option(cycle, { freq: 2 }),
  settings: fc.record(
    {
      dayBeforeEnabled: fc.boolean(),
      dayBeforeTime: time,
      sameDayEnabled: fc.boolean(),
      sameDayTime: time,
    },
    { requiredKeys: [] },
  ),
  toggle: fc.option(fc.tuple(fc.constantFrom(...TYPES), fc.boolean()), { freq: 2 }),
  area: fc.constantFrom(...AREAS),
});

const packageOf = (days, version) =>
  makePackage({
    version,
    calendarFrom: FROM,
    calendarTo: TO,
    wasteTypes: TYPES.map((name, sortOrder) => makeType(name, name, { sortOrder })),
    items: [],
    collectionDays: AREAS.flatMap((areaId, shift) =>
      eachDay(FROM, TO).map((date, index) => ({
        areaId,
        date,
        wasteTypeIds: index % 14 === 0 ? ["Cans"] : days[(index + shift) % days.length],
      })),
    ),
  });

/** The alerts due, worked out from the package's rows with none of the app's planning. */
function expectedAlerts({ content, area, settings, muted }, now) {
  return content.collectionDays
    .filter(({ areaId }) => areaId === area)
    .map(({ date, wasteTypeIds }) => {
      const names = wasteTypeIds.filter((id) => !muted.has(id)).join(", ");
      return [
        settings.dayBeforeEnabled && [at(addDays(date, -1), settings.dayBeforeTime), "Tomorrow"],
        settings.sameDayEnabled && [at(date, settings.sameDayTime), "Today"],
      ]
        .filter((alert) => names && alert && alert[0] > now)
        .map(([fireAt, word]) => `${fireAt} ${word}: ${names}`);
    })
    .filter((alerts) => alerts.length > 0)
    .slice(0, 30)
    .flat()
    .sort();
}

async function liveAYear(firstCycle, steps) {
  resetPhone();
  let published = packageOf(firstCycle, 1);
  let stores = await setUpAlerts(published);
  const settings = { ...stores.useRecordsStore.getState().settings };
  const model = { content: published, area: AREAS[0], settings, muted: new Set() };

  for (const [index, event] of steps.entries()) {
    const now = at(addDays("2027-01-07", index * 9 + event.dayInStep), event.time) + 20_000;
    jest.setSystemTime(now);
    const rung = deliveredAlerts().map(({ id, fireAt }) => `${id} ${fireAt}`);
    expect(new Set(rung).size).toBe(rung.length);

    if (event.update) published = packageOf(event.update, published.version + 1);
    const stray = [{ areaId: "nowhere", date: FROM, wasteTypeIds: ["Cans"] }];
    const invalid = { ...published, version: 9999, collectionDays: stray };
    publish(event.fault === "invalid" ? invalid : published);
    phone.connected = event.fault !== "offline";
    if (phone.connected && event.fault !== "invalid") model.content = published;
    if (event.fault === "dropped") system().pending.clear();

    let calls = 0;
    if (event.opening === "killed") {
      system().beforeCall = (name) => name === "schedule" && ++calls === 5 && killProcess();
      await resumeAlerts();
    }
    system().beforeCall = () => {
      if (event.fault === "flaky" && ++calls % 7 === 0) throw new Error("The call failed");
    };
    if (event.opening === "resume") await resumeAlerts();
    else stores = await launchAlerts();

    stores.updateSettings(event.settings);
    Object.assign(settings, event.settings);
    if (event.toggle) {
      stores.setTypeAlert(...event.toggle);
      model.muted[event.toggle[1] ? "delete" : "add"](event.toggle[0]);
    }
    void stores.chooseArea((model.area = event.area));
    await idle();
    expect(pendingAlerts().length).toBeLessThanOrEqual(60);

    system().beforeCall = () => {};
    if (event.fault === "flaky") await resumeAlerts();
    const pending = pendingAlerts().map(({ fireAt, body }) => `${fireAt} ${body}`);
    expect(pending.sort()).toEqual(expectedAlerts(model, now));
  }
  expect(Date.now() - at("2027-01-07", "00:00")).toBeGreaterThan(350 * DAY_MS);
}

test("through a year of use and failures, the pending alerts are exactly those due", async () => {
  const steps = fc.array(step, { minLength: STEPS, maxLength: STEPS });
  await fc.assert(fc.asyncProperty(cycle, steps, liveAYear), { numRuns: 2, endOnFailure: true });
});
