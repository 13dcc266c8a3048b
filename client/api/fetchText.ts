import { MAX_PACKAGE_BYTES } from "@core/content/problems";

export const TIME_LIMIT_SECONDS = 15;

export type FetchFailure =
  { kind: "network" | "timeout" | "tooLarge" } | { kind: "status"; status: number };

export type FetchResult = { kind: "text"; text: string } | FetchFailure;

/** One content file. The time limit covers the body too, which can hang after the headers came. */
export async function fetchText(url: string): Promise<FetchResult> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<FetchResult>((resolve) => {
    timer = setTimeout(() => resolve({ kind: "timeout" }), TIME_LIMIT_SECONDS * 1000);
  });
  const result = await Promise.race([request(url, controller.signal), timeout]);
  clearTimeout(timer);
  if (result.kind !== "text") controller.abort();
  return result;
}

async function request(url: string, signal: AbortSignal): Promise<FetchResult> {
  try {
    // Phones ignore the `cache` option, so only a new address gets past their HTTP cache.
    const response = await fetch(`${url}?t=${Date.now()}`, { signal, credentials: "omit" });
    if (response.status !== 200) return { kind: "status", status: response.status };
    if (Number(response.headers.get("content-length")) > MAX_PACKAGE_BYTES) {
      return { kind: "tooLarge" };
    }
    return { kind: "text", text: await response.text() };
  } catch {
    return { kind: "network" };
  }
}
