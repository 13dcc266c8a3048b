import type { Catalogue, Language } from "../language";

export const MAX_PACKAGE_MEGABYTES = 80;
export const MAX_PACKAGE_BYTES = MAX_PACKAGE_MEGABYTES * 1024 * 1024;

const en = {
  tooLarge: `The package is larger than ${MAX_PACKAGE_MEGABYTES} MB`,
  notJson: "The file is not JSON, or is cut off",
  missing: "A required field is missing",
  invalid: "The value is of the wrong kind, or is an impossible date or time",
  reversedRange: "The calendar ends before it starts",
  noAreas: "The package has no areas",
  duplicateId: "This id is used twice",
  unknownArea: "No area has this id",
  unknownWasteType: "No waste type has this id",
  brokenSharing: "This leads to no area with a schedule of its own",
  sharedAndOwnRows: "This area shares another's schedule, yet has rows of its own",
};

const ja: typeof en = {
  tooLarge: `データが${MAX_PACKAGE_MEGABYTES}MBを超えています`,
  notJson: "JSON形式ではないか、途中で切れています",
  missing: "必須の項目がありません",
  invalid: "値の種類が違うか、存在しない日付・時刻です",
  reversedRange: "カレンダーの終了日が開始日より前です",
  noAreas: "地区が1件もありません",
  duplicateId: "同じIDが2回使われています",
  unknownArea: "このIDの地区はありません",
  unknownWasteType: "このIDのごみの種類はありません",
  brokenSharing: "参照先に収集日程を持つ地区がありません",
  sharedAndOwnRows: "ほかの地区の日程を参照しているのに、独自の収集日もあります",
};

const REASONS: Catalogue<typeof en> = { en, ja };
const MAX_QUOTED_LENGTH = 60;

/** Why a package, or one record of it, cannot be used. */
export interface Problem {
  code: keyof typeof en;
  /** Where in the package, as in `collectionDays[3].areaId`. */
  path?: string;
  found?: unknown;
}

export function describeProblem({ code, path, found }: Problem, language: Language): string {
  const quoted = JSON.stringify(found)?.slice(0, MAX_QUOTED_LENGTH);
  const place = [path, quoted].filter(Boolean).join(" = ");
  return place ? `${REASONS[language][code]} (${place})` : REASONS[language][code];
}
