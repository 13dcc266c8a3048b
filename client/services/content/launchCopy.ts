import type { LaunchCopy } from "./launchCopy.types";

// A phone opens no database to read a file, so it keeps no spare.
export const launchCopy: LaunchCopy = { read: () => null, write: () => {} };
