import { TODAY, TOMORROW, makePackage, makeType } from "../../test-support/packages";
import { areaContentOf, cityContentOf } from "../content/areaContent";
import { finish } from "../work";
import { enabledTypeIds, withTypeAlert, withTypesSeen } from "./alertTypes";
import { planAlerts } from "./planAlerts";

const SETTINGS = {
  dayBeforeEnabled: true,
  dayBeforeTime: "19:00",
  sameDayEnabled: true,
  sameDayTime: "06:30",
  alertTypeIds: [],
  seenTypeIds: [],
};
const at = (day, time) => Date.parse(`${day}T${time}:00+09:00`);

function plan({ now = at(TODAY, "07:00"), fields, area = "north-1", language = "en", ...change }) {
  const content = areaContentOf(finish(cityContentOf(makePackage(fields))), area);
  return planAlerts({ content, settings: { ...SETTINGS, ...change }, language }, now);
}

test("30 collection days make 60 alerts, and the one that has passed today is skipped", () => {
  const alerts = plan({});
  expect(alerts).toHaveLength(60);
  expect(alerts[0]).toEqual({
    id: `dayBefore-${TOMORROW}`,
    kind: "dayBefore",
    date: TOMORROW,
    fireAt: at(TODAY, "19:00"),
    at: { day: TODAY, time: "19:00" },
    title: "Collection on Thu, Jan 7",
    body: "Tomorrow: Burnable",
  });
  expect(plan({ now: at(TODAY, "06:29") })[0].body).toBe("Today: Cans, Plastic");
  expect(plan({ language: "ja" })[0].body).toBe("明日：Burnable");
});

test("one kind of alert covers the same 30 days, and both may be off", () => {
  expect(plan({ dayBeforeEnabled: false }).at(-1).date).toBe(plan({}).at(-1).date);
  expect(plan({ dayBeforeEnabled: false, sameDayEnabled: false })).toEqual([]);
});

test("the first and last minutes of a day stay on their day, in fire order", () => {
  const alerts = plan({
    dayBeforeTime: "00:00",
    sameDayTime: "23:59",
    now: at(TODAY, "00:00") - 1,
  });
  expect(alerts.slice(0, 3).map(({ fireAt, body }) => [fireAt, body])).toEqual([
    [at(TODAY, "00:00"), "Tomorrow: Burnable"],
    [at(TODAY, "23:59"), "Today: Cans, Plastic"],
    [at(TOMORROW, "23:59"), "Today: Burnable"],
  ]);
});

test("a package with no offset follows the device's clock", () => {
  const [first] = plan({ fields: { city: undefined }, now: new Date(2027, 0, 6, 7).getTime() });
  expect(first.fireAt).toBe(new Date(2027, 0, 6, 19).getTime());
});

test.each([TODAY, "2027-03-15"])("from %s, only the last four ask to open the app", (day) => {
  const alerts = plan({ now: at(day, "07:00") });
  expect(alerts.filter(({ title }) => title.includes("open the app"))).toEqual(alerts.slice(-4));
});

test("nothing is planned past the calendar, or for an area that the package lacks", () => {
  expect(plan({ now: at("2027-04-01", "07:00") })).toEqual([]);
  expect(plan({ area: "gone" })).toEqual([]);
});

test("a type that needs booking starts off, and a choice outlives its type's absence", () => {
  const content = makePackage();
  expect(enabledTypeIds(content, SETTINGS)).toEqual(["burnable", "cans", "plastic"]);
  const chosen = withTypeAlert(withTypeAlert(SETTINGS, "cans", false), "bulky", true);
  const later = withTypesSeen({ wasteTypes: [makeType("glass", "Glass")] }, chosen);
  expect(enabledTypeIds(content, later)).toEqual(["burnable", "plastic", "bulky"]);
});
