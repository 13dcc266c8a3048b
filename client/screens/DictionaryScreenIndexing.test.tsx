import { screen } from "@testing-library/react-native";

import { makeItem, makePackage } from "../../test-support/packages";
import { setUpApp, tap, type } from "../test-support/launchApp";

// The index is never finished, and all other work is.
jest.mock("@core/work", () => {
  const work = jest.requireActual("@core/work");
  const finishInSlices = (steps) =>
    steps.isIndex ? new Promise(() => {}) : work.finishInSlices(steps);
  return { ...work, finishInSlices };
});
jest.mock("@core/search/dictionary/buildIndex", () => ({
  buildDictionaryIndex: () => ({ isIndex: true }),
}));

const listed = () => screen.queryAllByTestId(/^item-/).map(({ props }) => props.testID.slice(5));

test("until the index is ready, a search shows only what is sure to come first", async () => {
  const items = [
    makeItem("cover", "ボトルカバー", { reading: "ぼとるかばー" }),
    makeItem("bottle", "飲料用のボトル", {
      reading: "いんりょうようのぼとる",
      wasteTypeId: "cans",
    }),
  ];
  await setUpApp(makePackage({ items }));
  await tap(screen.getByTestId("tab-dictionary"));
  expect(listed()).toEqual(["bottle", "cover"]);

  await type(screen.getByTestId("dictionary-search"), "ぼとるかばー");
  expect(listed()).toEqual(["cover"]);

  await type(screen.getByTestId("dictionary-search"), "ボトル");
  expect(listed()).toEqual([]);
  expect(screen.getByText(/^Loading/)).toBeOnTheScreen();
  expect(screen.queryByText(/^No matching item/)).toBeNull();
});
