import { act, fireEvent, render, screen } from "@testing-library/react-native";
import React from "react";

import { makePackage } from "../../test-support/packages";
import { killProcess, phone, publish } from "./phone";

let running;

/** Ends the app's process and forgets its modules, so that only the phone's state remains. */
export function newProcess() {
  // The library's own cleanup is asynchronous, and would overlap the next launch.
  running?.unmount();
  running = undefined;
  killProcess();
  // Clearing the timers also resets the fake clock to the machine's.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  // The renderer stays, and works only with the React that it was loaded with.
  jest.doMock("react", () => React);

  // The stack navigator reads a deprecated export, which warns once in every process.
  jest.doMock("react-native/Libraries/Utilities/warnOnce", () => ({
    __esModule: true,
    default: () => {},
  }));

  const { AppState, Linking, PixelRatio } = require("react-native");
  const { appState } = phone.listeners;
  AppState.currentState = "active";
  AppState.addEventListener = (_event, listener) => {
    appState.add(listener);
    return { remove: () => appState.delete(listener) };
  };
  Linking.getInitialURL = async () => phone.initialUrl;
  Linking.addEventListener = () => ({ remove: () => {} });
  PixelRatio.getFontScale = () => phone.fontScale;
}

/** Starts the whole app in a new process, as tapping its icon does, and waits until it is idle. */
export async function launchApp() {
  newProcess();
  await openInRunningProcess();
}

/** Taps the icon while the process lives on without a screen, as after a background task. */
export async function openInRunningProcess() {
  const App = require("../App").default;
  running = render(<App />);
  await settle();
}

/** Publishes the package, launches, and goes through first-run setup to Home. */
export async function setUpApp(
  content = makePackage(),
  areaId = content.areas[0].id,
  answer = /^(Later|あとで)$/,
) {
  publish(content);
  await launchApp();
  await type(screen.getByTestId("area-search"), content.areas.find(({ id }) => id === areaId).name);
  await tap(screen.getByTestId(`area-${areaId}`));
  await tap(screen.getByRole("button", { name: answer }));
}

/** Lets time pass, running whatever falls due. */
export async function wait(ms) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
  });
}

/** Lets pending work, effects and animations finish. It takes a second of the phone's time. */
export async function settle() {
  for (let round = 0; round < 5; round++) await wait(200);
}

export async function tap(element) {
  fireEvent.press(element);
  await settle();
}

export async function type(field, text) {
  fireEvent.changeText(field, text);
  await settle();
}

/** Leaves the app and comes back, at `time` if given. Timers sleep meanwhile. */
export async function resumeApp(time = Date.now()) {
  act(() => phone.listeners.appState.forEach((listener) => listener("background")));
  jest.setSystemTime(new Date(time));
  act(() => phone.listeners.appState.forEach((listener) => listener("active")));
  await settle();
}

export async function setConnected(connected) {
  phone.connected = connected;
  act(() => phone.listeners.network.forEach((listener) => listener()));
  await settle();
}
