/**
 * All that the first screen does not need. It is one module, so that browsers fetch it as one
 * file after that screen is drawn; each export is still evaluated only when first used.
 */
export { AreasScreen as Areas } from "@/screens/AreasScreen";
export { DictionaryScreen as Dictionary } from "@/screens/DictionaryScreen";
export { DistrictsScreen as Districts } from "@/screens/DistrictsScreen";
export { ExportScreen as Export } from "@/screens/ExportScreen";
export { FaqScreen as Faq } from "@/screens/FaqScreen";
export { GuideScreen as Guide } from "@/screens/GuideScreen";
export { ItemScreen as Item } from "@/screens/ItemScreen";
export { MoreScreen as More } from "@/screens/MoreScreen";
export { NoticeScreen as Notice } from "@/screens/NoticeScreen";
export { NoticesScreen as Notices } from "@/screens/NoticesScreen";
export { NotificationQuestionScreen as NotificationQuestion } from "@/screens/NotificationQuestionScreen";
export { SettingsScreen as Settings } from "@/screens/SettingsScreen";
export { WasteTypeScreen as WasteType } from "@/screens/WasteTypeScreen";

export { AfterFirstScreen } from "./AfterFirstScreen";
