import type { Catalogue } from "@core/language";

const en = {
  changeArea: "Change area",
  alerts: "Alerts",
  dayBefore: "Day-before alert",
  dayBeforeTime: "Day-before alert time",
  sameDay: "Same-day alert",
  sameDayTime: "Same-day alert time",
  time: "Time",
  confirmTime: "Done",
  late: {
    after: (deadline: string) => `This alert is later than the ${deadline} deadline`,
    near: (deadline: string) =>
      `Android can delay alerts by an hour, so this one may miss the ${deadline} deadline`,
  },
  urgentPush: "Urgent notice push",
  urgentPushHint: "Such as a collection cancelled for a typhoon",
  notificationsOff: "Notifications are off for this app",
  notificationsOffHint: "Your choices are saved, and alerts start once you turn notifications on.",
  openSystemSettings: "Open system settings",
  notAsked: "Alerts need your permission",
  allow: "Allow notifications",
  exactAlarms: "Ring alerts on time",
  exactAlarmsHint: "Android can delay alerts by an hour or more. Allow “Alarms & reminders”.",
  alertTypes: "Waste types to alert",
  upcoming: "Next alerts",
  phoneOnly: "Alerts ring only in the phone app",
  noUpcoming: "No alerts are coming. They need an alert and a waste type on, and a collection day.",
  upcomingBlocked: "No alerts will ring until notifications are allowed.",
  reach: (date: string) => `Alerts are planned through ${date}. Opening the app adds more.`,
  language: "Language",
  deviceLanguage: "Automatic",
  content: "Content",
  lastUpdate: "Last content update",
  version: (version: number) => `Version ${version}`,
  skipped: (count: number) =>
    count === 1
      ? "1 faulty entry in the city's content is not shown"
      : `${count} faulty entries in the city's content are not shown`,
  checkForUpdates: "Check for updates",
  checking: "Checking…",
  reset: "Reset app",
  resetQuestion: "Reset the app?",
  resetWarning:
    "This clears your area, settings, alerts, favourites, searches and read notices. It cannot be undone.",
  confirmReset: "Reset",
  question: {
    title: "Never miss a collection",
    body: "The app can tell you what goes out, on the day before and on the day itself.",
    hint: "You can change the times and waste types in Settings.",
    later: "Later",
  },
};

const ja: typeof en = {
  changeArea: "地区を変更",
  alerts: "通知",
  dayBefore: "前日の通知",
  dayBeforeTime: "前日の通知の時刻",
  sameDay: "当日の通知",
  sameDayTime: "当日の通知の時刻",
  time: "時刻",
  confirmTime: "完了",
  late: {
    after: (deadline) => `締め切り（${deadline}）より後の時刻です`,
    near: (deadline) =>
      `Androidでは通知が1時間ほど遅れ、締め切り（${deadline}）を過ぎることがあります`,
  },
  urgentPush: "緊急のお知らせの通知",
  urgentPushHint: "台風による収集の中止など",
  notificationsOff: "このアプリの通知はオフになっています",
  notificationsOffHint: "設定は保存されます。通知をオンにすると届くようになります。",
  openSystemSettings: "端末の設定を開く",
  notAsked: "通知を届けるには許可が必要です",
  allow: "通知を許可する",
  exactAlarms: "時刻どおりに通知する",
  exactAlarmsHint:
    "Androidでは通知が1時間以上遅れることがあります。「アラームとリマインダー」を許可してください。",
  alertTypes: "通知するごみの種類",
  upcoming: "今後の通知",
  phoneOnly: "通知はスマホのアプリでのみ届きます",
  noUpcoming: "予定はありません。通知とごみの種類がオンで、収集日があるときに届きます。",
  upcomingBlocked: "通知を許可するまで、通知は届きません。",
  reach: (date) => `${date}の分まで予定しています。アプリを開くたびに追加されます。`,
  language: "言語 / Language",
  deviceLanguage: "自動",
  content: "データ",
  lastUpdate: "データの最終更新",
  version: (version) => `バージョン ${version}`,
  skipped: (count) => `市のデータのうち、誤りのある${count}件は表示していません`,
  checkForUpdates: "更新を確認",
  checking: "確認しています…",
  reset: "アプリを初期化",
  resetQuestion: "アプリを初期化しますか？",
  resetWarning:
    "地区、設定、通知、お気に入り、検索履歴、既読の記録を消去します。元には戻せません。",
  confirmReset: "初期化する",
  question: {
    title: "ごみの出し忘れを防ぐ",
    body: "収集の前日と当日に、出すごみの種類をお知らせします。",
    hint: "時刻とごみの種類は、設定でいつでも変更できます。",
    later: "あとで",
  },
};

export const settingsText: Catalogue<typeof en> = { en, ja };
