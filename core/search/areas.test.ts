import { groupByDistrict, indexAreas, searchAreas } from "./areas";

const area = (id, districtName, districtReading, name, reading) => ({
  id,
  districtName,
  districtReading,
  name,
  reading,
});
const districts = groupByDistrict([
  area("hon-w", "西区", "にしく", "本町", "ほんちょう"),
  area("sakura-10", "北区", "きたく", "桜ヶ丘10丁目", "さくらがおか"),
  area("hon-n", "北区", "きたく", "本町", "ほんちょう"),
  area("sakura-2", "北区", "きたく", "桜ヶ丘2丁目", "さくらがおか"),
]);

test("districts and areas stand in reading order, with numbers in theirs", () => {
  expect(districts.map(({ areas }) => areas.map(({ id }) => id))).toEqual([
    ["sakura-2", "sakura-10", "hon-n"],
    ["hon-w"],
  ]);
});

test.each([
  ["本町", ["hon-n", "hon-w"]],
  ["ﾎﾝﾁｮｳ", ["hon-n", "hon-w"]],
  ["honcho", ["hon-n", "hon-w"]],
  ["西区 本町", ["hon-w"]],
  ["西区本町3-1", ["hon-w"]],
  ["桜が丘二丁目", ["sakura-2"]],
  ["東町", []],
])("%s finds %j", (query, ids) => {
  expect(searchAreas(indexAreas(districts), query).map(({ id }) => id)).toEqual(ids);
});
