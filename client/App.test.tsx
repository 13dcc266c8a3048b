import { screen } from "@testing-library/react-native";

import { launchApp, setUpApp } from "./test-support/launchApp";

test("smoke", async () => {
  await setUpApp();
  expect(screen.getByTestId("today-card")).toBeOnTheScreen();
  await launchApp();
  expect(screen.getByTestId("today-card")).toBeOnTheScreen();
});
