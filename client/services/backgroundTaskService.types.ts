export interface BackgroundTaskService {
  /** Says what the system runs, perhaps with no screen mounted. Call it from the entry file. */
  define(task: () => Promise<boolean>): void;
  /** Asks the system to run it now and then, where the system allows that. */
  register(): Promise<void>;
}
