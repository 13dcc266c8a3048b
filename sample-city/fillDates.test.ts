import { fillDates } from "./fillDates";

test("writes a day as a date or as prose in either language", () => {
  expect(fillDates("{{day}},{{day:ja}},{{day:en}}", { day: ["2028-02-29"] })).toBe(
    "2028-02-29,2月29日（火）,Tuesday 29 February",
  );
});

test("repeats a line for each day of its placeholder", () => {
  const dates = { closed: ["2027-12-31", "2028-01-01"], open: ["2028-01-04"] };
  expect(fillDates("date,newDate\n{{closed}},{{open}}\n", dates)).toBe(
    "date,newDate\n2027-12-31,2028-01-04\n2028-01-01,2028-01-04\n",
  );
});

test("refuses a misspelt placeholder", () => {
  expect(() => fillDates("{{tomorow}}", {})).toThrow("{{tomorow}}");
});
