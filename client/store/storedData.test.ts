import { TODAY, TOMORROW } from "../../test-support/packages";
import release1 from "../test-support/fixtures/release-1.json";
import { phone, publish } from "../test-support/phone";
import { packageWithToday, startStores } from "../test-support/startStores";

// The fixture is what the first release left on a phone. Add one for a new format; never edit it.
beforeEach(() => {
  phone.records = new Map(Object.entries(release1.records));
  phone.folders = new Set(release1.folders);
  phone.files = new Map(Object.entries(release1.files));
});

test("the first release's records and content open whole, with no connection", async () => {
  phone.connected = false;
  const app = await startStores();

  expect(app.records()).toMatchObject({
    settings: {
      areaId: "north-1",
      dayBeforeEnabled: true,
      dayBeforeTime: "20:15",
      sameDayEnabled: false,
      sameDayTime: "05:45",
      alertTypeIds: ["burnable", "plastic"],
      seenTypeIds: ["burnable", "cans", "plastic", "bulky"],
      urgentPushEnabled: false,
    },
    language: "ja",
    favorites: [{ itemId: "umbrella" }],
    readNotices: [{ noticeId: "fair" }],
    scheduledAlerts: [{ kind: "dayBefore", date: TOMORROW }],
    recentSearches: ["かさ"],
  });
  expect(app.content()).toMatchObject({ version: 3, notices: [{ id: "fair" }] });
  expect([TODAY, TOMORROW].map(app.typeIdsOn)).toEqual([["cans", "plastic"], ["burnable"]]);

  await Promise.all(["city", "items", "faqs"].map(app.loadPart));
  expect(app.usePartsStore.getState()).toMatchObject({
    city: { data: { areas: [{ id: "north-1" }, { id: "south-1" }] } },
    items: { data: [{ id: "umbrella" }, { id: "can" }, { id: "sofa" }] },
    faqs: { data: [{ id: "holidays" }] },
  });
});

test("the first release's copy counts as held, and a newer one replaces it", async () => {
  const app = await startStores();
  publish(packageWithToday(3, "burnable"));
  expect(await app.refreshContent()).toEqual({ kind: "upToDate" });
  publish(packageWithToday(4, "burnable"));
  await app.refreshContent();
  expect(app.typeIdsOn(TODAY)).toEqual(["burnable"]);
});
