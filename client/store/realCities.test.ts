import { calendarDay } from "@core/calendar/calendarDay";
import { addDays, eachDay } from "@core/dates";

import { describeWithRealData, readRealData } from "../../test-support/realData";
import { phone } from "../test-support/phone";
import { startStores } from "../test-support/startStores";

/** Each area's answers for `days`, worked out from the rows with none of the app's code. */
function answersInRows({ areas, collectionDays, calendarFrom, calendarTo }, days) {
  const rows = new Map(areas.map(({ id }) => [id, new Map()]));
  for (const { areaId, date, wasteTypeIds } of collectionDays) {
    rows.get(areaId).set(date, [...(rows.get(areaId).get(date) ?? []), ...wasteTypeIds]);
  }
  const rowsOf = ({ id, sameScheduleAs }) =>
    sameScheduleAs ? rowsOf(areas.find((area) => area.id === sameScheduleAs)) : rows.get(id);
  return areas.map((area) => {
    const byDate = rowsOf(area);
    const answerOn = (date) =>
      date < calendarFrom || date > calendarTo || byDate.size === 0
        ? "unpublished"
        : [...new Set(byDate.get(date))].sort().join();
    return [area.id, days.map(answerOn).join("|")];
  });
}

function answerOf({ published, types }) {
  return published
    ? types
        .map(({ id }) => id)
        .sort()
        .join()
    : "unpublished";
}

describeWithRealData("a real city's calendar", () => {
  test.each(["kawasaki", "yokohama"])(
    "%s: every area and date equals the package's rows, before and after a restart",
    async (city) => {
      for (const file of ["version.json", "package.json"]) {
        phone.served[file] = readRealData(city, "content", file);
      }
      const content = JSON.parse(phone.served["package.json"]);
      const days = eachDay(addDays(content.calendarFrom, -1), addDays(content.calendarTo, 1));
      const expected = answersInRows(content, days);

      async function expectEveryArea(app) {
        for (const [areaId, answers] of expected) {
          await app.chooseArea(areaId);
          const shown = app.content();
          const given = days.map((date) => answerOf(calendarDay(shown, date))).join("|");
          expect([shown.area.id, given]).toEqual([areaId, answers]);
        }
      }

      const first = await startStores();
      expect(await first.refreshContent()).toEqual({ kind: "updated" });
      await expectEveryArea(first);

      phone.connected = false;
      const restarted = await startStores();
      expect(restarted.content()).toEqual(first.content());
      await expectEveryArea(restarted);
    },
  );
});
