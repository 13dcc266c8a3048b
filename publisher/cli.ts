import { resolve } from "node:path";

import { LANGUAGES, type Language } from "@core/language";
import { Command, Option } from "commander";

import type { SearchOptions } from "./commands/search";
import { systemLanguage, translate, type MessageCode } from "./messages/translate";
import type { Permissions } from "./output/safeguards";
import { portOption } from "./preview/portOption";

// `npm run city` moves to the package's folder. An installed command, npx included, does not, and
// there INIT_CWD may be left over from some script further out.
const typedIn = (process.env.npm_lifecycle_event === "city" && process.env.INIT_CWD) || ".";
const fullPath = (path: string): string => resolve(typedIn, path);

const help = (code: MessageCode): string => translate(systemLanguage(), code);

const program = new Command("gomi-calendar")
  .description(help("helpProgram"))
  .addOption(new Option("--lang <language>", help("helpLanguage")).choices(LANGUAGES))
  .showHelpAfterError();

const language = (): Language => program.opts<{ lang?: Language }>().lang ?? systemLanguage();

// Each command loads its own modules, so that none waits for another's libraries.

program
  .command("build")
  .description(help("helpBuild"))
  .argument("<source>")
  .requiredOption("--out <dir>", help("helpOut"))
  .option("--allow-dropped-areas", help("helpAllowAreas"))
  .option("--allow-dropped-dates", help("helpAllowDates"))
  .action(async (source: string, options: Permissions & { out: string }) => {
    const { runBuild } = await import("./commands/build");
    const paths = { source: fullPath(source), out: fullPath(options.out) };
    process.exitCode = await runBuild({ ...options, ...paths }, language());
  });

program
  .command("check")
  .description(help("helpCheck"))
  .argument("<dir>")
  .action(async (folder: string) => {
    const { runCheck } = await import("./commands/check");
    process.exitCode = await runCheck(fullPath(folder), language());
  });

program
  .command("init")
  .description(help("helpInit"))
  .argument("<dir>")
  .action(async (folder: string) => {
    const { runInit } = await import("./commands/init");
    process.exitCode = await runInit(fullPath(folder), language());
  });

program
  .command("search")
  .description(help("helpSearch"))
  .argument("<dir>")
  .option("--faq", help("helpFaq"))
  .option("--json", help("helpJson"))
  .action(async (folder: string, options: SearchOptions) => {
    const { runSearch } = await import("./commands/search");
    process.exitCode = await runSearch(fullPath(folder), options, language());
  });

program
  .command("preview")
  .description(help("helpPreview"))
  .argument("[dir]")
  .addOption(portOption(language))
  .action(async (folder: string | undefined, { port }: { port?: number }) => {
    const { runPreview } = await import("./preview/runPreview");
    const contentDir = folder === undefined ? undefined : fullPath(folder);
    await runPreview({ contentDir, port, language: language() });
  });

// A reader such as `head` may stop listening before the output ends.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
  process.exit();
});

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const reason = error.message;
  console.error(error.syscall ? translate(language(), "fileSystem", { reason }) : error);
  process.exitCode = 1;
});
