import { create } from "zustand";

import { updateService, type UpdateOutcome } from "@/services/content/updateService";

import { loadContent } from "./contentStore";

export type { UpdateOutcome };

interface RefreshState {
  activity: "idle" | "checking" | "downloading";
  /** How the latest refresh ended; `null` before the first has. */
  outcome: UpdateOutcome | null;
  /** Why the newest package is not in use. A check that fails another way leaves this as it is. */
  behind: "notSaved" | "rejected" | null;
  connected: boolean;
}

export const useRefreshStore = create<RefreshState>(() => ({
  activity: "idle",
  outcome: null,
  behind: null,
  connected: true,
}));

export const hasSucceeded = (outcome: UpdateOutcome | null): boolean =>
  outcome?.kind === "updated" || outcome?.kind === "upToDate";

export const isOffline = ({ connected, outcome }: RefreshState): boolean =>
  !connected || outcome?.kind === "unreachable";

let running: Promise<UpdateOutcome> | null = null;

/** Checks the city's server, and shows what it brings. Calls that overlap share one check. */
export function refreshContent(): Promise<UpdateOutcome> {
  running ??= refresh().finally(() => {
    running = null;
  });
  return running;
}

/** For when something has changed: a check that began before it may be about to fail. */
export async function refreshAfresh(): Promise<UpdateOutcome> {
  if (running) await running;
  return refreshContent();
}

async function refresh(): Promise<UpdateOutcome> {
  useRefreshStore.setState({ activity: "checking" });
  const outcome = await updateService.update(() =>
    useRefreshStore.setState({ activity: "downloading" }),
  );
  await loadContent();
  let { behind } = useRefreshStore.getState();
  if (outcome.kind === "notSaved" || outcome.kind === "rejected") behind = outcome.kind;
  if (hasSucceeded(outcome)) behind = null;
  useRefreshStore.setState({ activity: "idle", outcome, behind });
  return outcome;
}
