import { execFileSync } from "node:child_process";
import { join } from "node:path";

// A process reads its zone once, so each device is a process of its own.
test.each([
  "Pacific/Pago_Pago",
  "America/Los_Angeles",
  "America/Santiago",
  "Europe/London",
  "Asia/Tokyo",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
])("a device in %s shows the same days, weeks and months", (TZ) => {
  const script = join(__dirname, "test-support", "checkThisZone.ts");
  const output = execFileSync(process.execPath, ["--import", "tsx", script], {
    env: { ...process.env, TZ },
    encoding: "utf8",
  });
  expect(output.trim()).toBe(TZ);
});
