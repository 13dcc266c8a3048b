import { describeProblem } from "@core/content/problems";
import type { Catalogue, Language } from "@core/language";

import { TIME_LIMIT_SECONDS } from "@/api/fetchText";
import type { UpdateOutcome } from "@/services/content/updateService";

const en = {
  updated: "The content has been updated",
  upToDate: "The content is up to date",
  notReady: "The city is still publishing its update. Try again shortly.",
  notSaved: "The update could not be saved. Free some storage space and try again.",
  rejected: (reason: string) => `The city's update has a fault and was not used. ${reason}`,
  network: "The city's server could not be reached",
  timeout: `The city's server did not answer within ${TIME_LIMIT_SECONDS} seconds`,
  status: (status: number) => `The city's server answered with error ${status}`,
  notJson: "The answer was not the city's content. This Wi-Fi may need a sign-in.",
  tooLarge: "The city's server sent a file that is too large",
  notConfigured: "This build of the app has no HTTPS address for the city's content",
};

const ja: typeof en = {
  updated: "最新の内容に更新しました",
  upToDate: "内容は最新です",
  notReady: "市が更新を公開している途中です。しばらくしてからお試しください。",
  notSaved: "更新を保存できませんでした。空き容量を増やしてからお試しください。",
  rejected: (reason) => `市の更新データに誤りがあるため、使用しませんでした。${reason}`,
  network: "市のサーバーに接続できませんでした",
  timeout: `市のサーバーから${TIME_LIMIT_SECONDS}秒以内に応答がありませんでした`,
  status: (status) => `市のサーバーがエラー${status}を返しました`,
  notJson: "市のデータを受信できませんでした。Wi-Fiへのログインが必要かもしれません。",
  tooLarge: "市のサーバーから届いたファイルが大きすぎます",
  notConfigured: "このアプリには、市のデータのHTTPSアドレスが設定されていません",
};

const updateText: Catalogue<typeof en> = { en, ja };

/** What a refresh did, and why if it failed. */
export function describeOutcome(outcome: UpdateOutcome, language: Language): string {
  const text = updateText[language];
  if (outcome.kind === "rejected") return text.rejected(describeProblem(outcome.problem, language));
  if (outcome.kind !== "unreachable") return text[outcome.kind];
  const { cause } = outcome;
  return cause.kind === "status" ? text.status(cause.status) : text[cause.kind];
}
