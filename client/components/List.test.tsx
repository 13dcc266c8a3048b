import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, View } from "react-native";

import { List } from "./List";

const list = (key) => (
  <View>
    <List key={key} testID="list" data={[]} renderItem={() => null} />
  </View>
);
const padding = () => screen.getByTestId("list").props.contentContainerStyle.paddingBottom;
const keyboard = (event, height) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["android", 300],
  ["ios", 0],
])("on %s, an open keyboard adds %i to the end of a list", (os, room) => {
  jest.replaceProperty(Platform, "OS", os);
  render(list("first"));
  const usual = padding();
  keyboard("keyboardDidShow", 300);
  expect(padding()).toBe(usual + room);

  // Each query has a list of its own, which starts with the keyboard already open.
  screen.rerender(list("second"));
  expect(padding()).toBe(usual + room);
  keyboard("keyboardDidHide", 0);
  expect(padding()).toBe(usual);
});

test("a row's measurement may arrive after the list has lost that row", () => {
  const rows = (data) => <List data={data} renderItem={({ item }) => <View testID={item} />} />;
  render(rows(["cans", "paper", "glass"]));
  let row = screen.getByTestId("glass");
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;

  screen.rerender(rows(["cans"]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 80 } } })).not.toThrow();
});
