import type { Language } from "@core/language";
import { InvalidArgumentError, Option } from "commander";

import { systemLanguage, translate } from "../messages/translate";

/** `language` is asked for late, since it may itself come from the command line. */
export function portOption(language: () => Language = systemLanguage): Option {
  return new Option("--port <number>", translate(systemLanguage(), "helpPort")).argParser(
    (text) => {
      if (/^\d+$/.test(text) && Number(text) < 2 ** 16) return Number(text);
      throw new InvalidArgumentError(translate(language(), "badPort"));
    },
  );
}
