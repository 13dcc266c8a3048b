import { makeType } from "../../test-support/packages";
import { findLateAlert } from "./lateAlert";

const content = {
  area: null,
  schedule: {},
  wasteTypes: [
    makeType("burnable", "Burnable"),
    makeType("cans", "Cans", { deadlineTime: "08:00" }),
    makeType("bulky", "Bulky", { deadlineTime: "05:00", pickup: "onRequest" }),
  ],
};
const ALL = ["burnable", "cans", "bulky"];

test.each([
  ["08:00", 0, undefined],
  ["08:01", 0, "after"],
  ["07:00", 60, undefined],
  ["07:01", 60, "near"],
  ["08:00", 60, "near"],
  ["23:59", 60, "after"],
])("an alert at %s, up to %i minutes late, is %s", (time, delay, kind) => {
  expect(findLateAlert(content, ALL, time, delay)?.kind).toBe(kind);
});

test("it names the earliest deadline among the types that alert", () => {
  expect(findLateAlert(content, ALL, "09:00", 0)).toMatchObject({ typeNames: ["Cans"] });
  expect(findLateAlert(content, ["burnable"], "08:15", 0)).toBeNull();
  expect(findLateAlert(content, [], "23:00", 0)).toBeNull();
});

test("the area's own deadline replaces the types'", () => {
  expect(findLateAlert({ ...content, area: { deadlineTime: "06:00" } }, ALL, "06:30", 0)).toEqual({
    kind: "after",
    deadline: "06:00",
    typeNames: ["Burnable", "Cans"],
  });
});
