import type { Catalogue } from "@core/language";

const en = {
  paper: "On paper",
  period: "Months to print",
  allMonths: "All months",
  print: "Print",
  printHint: "One A4 page for each month",
  sharePdf: "Share as PDF",
  failed: "The pages could not be made. Please try again.",
  subscribe: "In your own calendar",
  subscribeHint: "Subscribe once, and the city's changes reach your calendar by themselves.",
  feeds: { webcal: "Subscribe in your calendar app", google: "Subscribe in Google Calendar" },
  address: "Or add this address to any calendar:",
};

const ja: typeof en = {
  paper: "紙で見る",
  period: "印刷する期間",
  allMonths: "すべての月",
  print: "印刷する",
  printHint: "1か月をA4用紙1枚に印刷します",
  sharePdf: "PDFで共有する",
  failed: "ページを作成できませんでした。もう一度お試しください。",
  subscribe: "いつものカレンダーで見る",
  subscribeHint: "一度登録すると、収集日の変更も自動で反映されます。",
  feeds: { webcal: "カレンダーアプリに登録", google: "Googleカレンダーに登録" },
  address: "ほかのカレンダーには、このアドレスを登録してください。",
};

export const exportText: Catalogue<typeof en> = { en, ja };
