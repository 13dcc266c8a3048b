import type { Problem } from "@core/content/problems";
import { readVersionFile } from "@core/content/readPackage";
import { finishInSlices } from "@core/work";

import { getContentSource } from "@/api/contentSource";
import { fetchText, type FetchFailure } from "@/api/fetchText";

import { splitPackage } from "./splitPackage";
import { storedContentService } from "./storedContentService";

/** Why the city's server gave nothing usable. Each of these shows the offline bar. */
export type Unreachable = FetchFailure | { kind: "notJson" | "notConfigured" };

export type UpdateOutcome =
  | { kind: "updated" | "upToDate" | "notSaved" }
  /** `version.json` is ahead of the package, as it is halfway through an upload. */
  | { kind: "notReady" }
  | { kind: "rejected"; problem: Problem }
  | { kind: "unreachable"; cause: Unreachable };

const unreachable = (cause: Unreachable): UpdateOutcome => ({ kind: "unreachable", cause });

export const updateService = {
  /** Fetches the version, and the package only if that is higher. Never rejects. */
  async update(onDownload: () => void): Promise<UpdateOutcome> {
    const source = getContentSource();
    if (!source) return unreachable({ kind: "notConfigured" });

    const versionFile = await fetchText(`${source.baseUrl}/version.json`);
    if (versionFile.kind !== "text") return unreachable(versionFile);
    const published = readVersionFile(versionFile.text);
    if (published === null) return unreachable({ kind: "notJson" });

    const held = await storedContentService.version(source.id).catch(() => undefined);
    // Without knowing what is held, an older package could replace a newer one.
    if (held === undefined) return { kind: "notSaved" };
    const isNews = (version: number): boolean => held === null || version > held;
    if (!isNews(published)) return { kind: "upToDate" };

    onDownload();
    const download = await fetchText(`${source.baseUrl}/package.json`);
    if (download.kind === "tooLarge") return { kind: "rejected", problem: { code: "tooLarge" } };
    if (download.kind !== "text") return unreachable(download);

    const split = await finishInSlices(splitPackage(download.text));
    if (!split.ok) {
      const { problem } = split;
      // A sign-in page or a dropped connection is the network's fault, not the package's.
      return problem.code === "notJson"
        ? unreachable({ kind: "notJson" })
        : { kind: "rejected", problem };
    }
    if (!isNews(split.parts.city.version)) return { kind: "notReady" };

    return storedContentService.save(download.text, split.parts, source.id).then(
      () => ({ kind: "updated" }),
      () => ({ kind: "notSaved" }),
    );
  },
};
