/** `{name}` stands for a value that comes with the message. */
export const en = {
  // The frame of a finding
  error: "Error",
  warning: "Warning",
  comma: ", ",
  atRow: "row {row}",
  atRows: "{count} rows ({rows})",
  atColumn: "column {column}",
  foundText: 'found "{text}"',

  // Files and sheets
  noSource: "There is no folder or workbook at {path}.",
  unreadableFile: "The file could not be read ({reason}).",
  unsupportedFile: "Save this file as .xlsx or .csv, or move it out of the folder.",
  emptyFile: "The file is empty. Save it again with its header, or remove it.",
  fileTooLarge: "The file is larger than the limit of {limit} MB.",
  unpackedTooLarge: "The workbook unpacks to more than the limit of {limit} MB.",
  sheetTooLarge:
    "A sheet may have {rows} rows and {columns} columns, and in a workbook 10 million cells. Look for stray cells far below or to the right.",
  cellTooLong:
    "A cell may hold {limit} characters. Look for a quotation mark that is never closed.",
  rowCount: "This sheet needs at least one entry under its header, and takes at most {limit}.",
  brokenCsv: "A quotation mark opened in row {row} is never closed. The file may be cut off.",
  badEncoding:
    "The text is garbled: it is not UTF-8, Shift_JIS or UTF-16 throughout, or holds a control character. Open it in Excel, correct it and save it as .xlsx.",
  brokenWorkbook:
    "This is not a readable .xlsx workbook. Remove any password and save it again from Excel.",
  whichTab: "The workbook has several tabs. Name the one to read {name}.",
  missingSheet: "The sheet {name} is missing. It is a file or a tab of that name.",
  sheetTwice: "This is the same sheet as {other}. Keep only one of them in the source.",
  ignoredSheet: "Not read, since its name is none of: {names}.",
  unnamedExceptions:
    "This looks like a list of exceptions. Name it exceptions (例外), or move it out of the source.",

  // Headers and rows
  missingColumn: "The header needs a column named {name}.",
  columnTwice: "This column means the same as column {other}. Rename or remove one of them.",
  ignoredColumns: "These columns are not read: {columns}.",
  ignoredRemark: "This row is taken as a remark and is not read.",
  aboveHeader:
    "This entry stands above the header in row {header}, where it is not read. Move the header to the top.",
  tooManyCells:
    "The row has more cells than the header. In a CSV file, text that holds a comma needs quotation marks around it.",
  extraSeparator:
    "The row has more separators than the others. If a rule such as 月,木 lacks its quotation marks, the days after it are read for the wrong types.",
  formulaError:
    "The cell shows a formula's error, or a formula without its result. Fix it and save again.",
  struckText:
    "Text that is struck through would be published like any other. Delete it, or remove the line.",
  emptyCell: "This cell must be filled in.",
  missingKey: "A row with {name} and its value beside it is needed.",
  noUtcOffset:
    "Without utcOffset (時差), the app follows each phone's clock, so a resident abroad can see another day. For Japan, give +09:00.",
  ignoredKey: "This is no setting of the city sheet, and is not read.",
  keyTwice: "Row {other} gives another value for this. Keep one.",
  duplicateId: "Row {other} has the same id. Each needs its own.",
  duplicateName: "Row {other} has the same name. Remove one, tell them apart, or give each an id.",

  // Values
  badDate: "Expected a date with its year first, such as 2026/04/01, 20260401 or 令和8年4月1日.",
  badDates:
    "Expected dates or a range, each with its year first, such as 2026/04/01 or 2026/12/31〜2027/01/03.",
  impossibleDate:
    "There is no such date as {date}. Expected year, month and day, from 1989 to 2099.",
  wrongWeekday: "{day} is a {actual}曜日, not a {stated}曜日. Correct the date or the weekday.",
  reversedRange: "The end ({to}) is before the start ({from}).",
  rangeTooLong: "A range may cover {limit} days. Check its years.",
  badTime: "Expected a time such as 8:30 or 8時30分.",
  badOffset: "Expected an offset from UTC, such as +09:00.",
  badUrl: "Expected an address that starts with https:// or http://.",
  badColor: "Expected a colour such as #E5533D.",
  badChoice: "Expected one of: {choices}.",
  badRule:
    "Expected rules such as 月・木曜日, 第2・4月曜日, 最終金曜日, 隔週 2026/04/06 or 2026/04/01, and nothing else. Write なし for no collection, and put special days in the exceptions sheet.",
  ambiguousRule:
    "It is unclear which weekdays the week numbers belong to. Write 第2火曜日・第2金曜日, or 第2火曜日・毎週金曜日.",
  weekdayBesideDate:
    "It is unclear whether the weekday is the date's own or means every week. Write 2026/04/07(火), or 2026/04/07・毎週金曜日.",
  idleRule:
    "A weekday on its own means every week, yet the cell also picks some days of that weekday. Keep one of the two, as in 火曜日 or 隔週 2026/04/07.",
  fortnightNeedsDate:
    "Every other week needs its first date, as in 隔週 2026/04/06. For every other month, list the dates.",
  becameDate:
    "Excel has turned this into a date. Format the column as text and type it again, as in 1〜3.",

  // Waste types
  unknownType:
    "No waste type has this name. Correct it, add the type, or add this text to a type's otherNames (別名). The types are: {known}.",
  typeNameTwice: "{name} already names the type in row {other}. A name can mean only one type.",
  typeWithoutDates:
    "This type is never collected. Give it days in the schedule, or set pickup to onRequest or notCollected.",
  notCollectedWithDates: "This type is marked notCollected, yet has collection days.",
  noDeadline: "No deadline is shown for this type. Give deadlineTime here or in the city sheet.",

  // The schedule
  unknownLayout:
    "This layout is not read. Two are: (1) a row for each area, with an area (町名) column and a column of rules for each waste type; (2) a row for each collection, with area (町名), date (収集日) and wasteType (ごみの種類) columns. A grid of dates by areas must be rewritten as one of them.",
  swappedHeaders:
    "The date and waste type headers are swapped: this column holds types, and column {other} holds dates. Swap the two headers.",
  rulesWithoutType:
    "This column holds collection days, but its header names no waste type. Add the type, add the header to a type's otherNames (別名), or remove the column. A week and its weekday belong in one cell.",
  ruleInRemark:
    "Remarks do not change the calendar. If this one should, write it as a rule or an exception.",
  emptyRule:
    "The cell is empty, so the area has no collection of this type. If that is right, write なし.",
  noType: "The type is empty, so nothing is collected on this date. If that is right, write なし.",
  datesOutside: "Dates outside the calendar's range are left out.",
  deadlinesDiffer:
    "Row {other} gives this area another deadline. An area has one; a type's own goes in the wasteTypes sheet.",
  noDistrict: "The district is empty, so the area is listed under the city's name.",
  sameAreaName:
    "Row {other} has the same district and name, so residents cannot tell the two apart.",
  areaInParts:
    "Row {other} names the same area and differs in this column, which is not read, so residents would get the days of both. Add this text to the area (町名). If it is one area, remove the column.",
  idOnSomeRows:
    "Row {other} gives this area an id. Put it on every row of the area, or its days would be divided between two areas.",
  unusableId:
    "An area's id names its calendar file. This one is too long, or is a name that Windows reserves.",
  idsDifferByCase:
    "The id in row {other} differs only in upper and lower case, so their calendar files would collide. Change one.",
  noCollection: "This area has no collection within the calendar's range.",
  emptyMonths:
    'This area has no collection in {months}, which the app would show as "No collection". Add the days, or shorten the range in the city sheet.',
  typeStops:
    "{type} is not collected after {day}, long before the calendar ends. If it should be, add its later dates.",
  newYearCollection:
    "There is a collection on {day}. Public holidays cancel nothing, so put any New Year break in the exceptions sheet.",

  // Exceptions
  unknownDistrict: "The schedule has no district named {name}.",
  unknownArea:
    "The schedule has no area named {name} (in this district, if one is given). Expected an area's id, or its whole name with any 丁目.",
  ambiguousArea: "{name} could mean several areas: {areas}. Name the district too, or use an id.",
  unknownScopeColumn:
    "This column holds types, areas or dates, but its header is not known. Name it wasteType, district, area, until or newDate, or remove it.",
  addNeedsType: "An added collection needs its waste type.",
  moveNeedsDate: "A move needs its newDate (振替日).",
  newDateWithoutMove: "Only a move has a new date. Change the action to move, or empty this cell.",
  moveLengths: "Expected one new date for each date moved: {count} in all.",
  moveToSameDay: "The new date is the same as the old one.",
  rangeTwice: "With an end date here, the date column must hold one date.",
  exceptionsConflict:
    "This row and row {other} disagree about a collection on {day}. Remove one, or add a row that names the area and the type. To clear a day and then add to it, put the cancel above.",
  collectionStays:
    "The collection that row {other} puts on {day} stays, in spite of this row. If it should not, edit that row. If it should, put this row above it.",
  matchesNothing:
    "The schedule has no such collection on this date. Check the date, the type and the area.",
  idleDates: "The schedule has no such collection on {dates}. Check these dates.",
  cancelsNothing: "No area has a collection on this date, so nothing is cancelled.",
  exceptionOutside: "This is outside the calendar's range, and changes nothing.",
  movedOutside: "The new date is outside the calendar's range, so residents will not see it.",
  movedFar: "The new date is more than {days} days from the old one. Check its year and month.",

  // Items and FAQs
  severalTypes: "The first type is shown as the item's own, and the rest as other possibilities.",
  otherTypeUnknown: "This names no waste type, and is left out.",
  repeatedItem: "This repeats row {other}, and is listed once.",
  sameItemName:
    "Row {other} gives this name another type. Add the size or material that tells them apart.",
  unknownLink: "No waste type or item has the id or name {name}.",
  derivedReadings:
    "{count} readings were worked out from kanji, and some may be wrong. A reading (読み) column replaces them.",

  // Publishing
  packageTooLarge:
    "The package would be larger than the {limit} MB that the app accepts. Shorten the calendar's range.",
  appWouldRefuse: "The app would refuse this content: {reason}",
  foreignOutput:
    "{path} holds a package.json that is not a city's content. Choose another output folder.",
  fileSystem: "A file could not be read or written ({reason}).",
  noPrevious:
    "The output folder has no previous build, so it could not be compared: dropped areas and dates would go unnoticed.",
  previousUnreadable:
    "The previous build is damaged, so it could not be compared: dropped areas and dates would go unnoticed.",
  droppedAreas:
    "Areas of the previous build are gone ({count}): {areas}. Their residents would lose their alerts and have to choose again. For a renamed area, put its old id in the id column. To drop them, add --allow-dropped-areas.",
  droppedDates:
    "Residents would lose the calendar from {from} to {to}, which the previous build covers. Widen the range in the city sheet, or add --allow-dropped-dates.",
  calendarEndsSoon:
    "The calendar ends on {to}, in {days} days. Publish the next period before then.",
  calendarEnded: "The calendar ended on {to}. Residents will see no collection days.",
  calendarNotStarted:
    'The calendar starts on {from}. Until then residents see "Schedule not yet published".',

  // What the commands print
  buildFailed: "Errors: {count}. Nothing was written.",
  built: "Built version {version} in {path}.",
  unchanged: "Nothing changed. {path} stays at version {version}.",
  contents:
    "{from} to {to}. Areas: {areas}, waste types: {wasteTypes}, items: {items}, FAQs: {faqs}, notices: {notices}.",
  changesHeading: "Since the previous build:",
  changedRange: "Range: was {from} to {to}",
  changedDays: "Collection days: {count} changed in {areas} areas ({dates})",
  noChangedDays: "Collection days: none changed",
  changedRecords: "{list}: {added} added, {removed} removed, {changed} changed",
  areas: "Areas",
  wasteTypes: "Waste types",
  items: "Items",
  faqs: "FAQs",
  notices: "Notices",
  noPackage: "{path} has no package.json. Give the folder that build wrote.",
  packageProblem: "package.json: {reason}",
  badVersionFile: "version.json is missing, or does not hold a version number.",
  versionsDiffer: "version.json says {announced}, but package.json is version {version}.",
  missingFeeds: "Calendar feeds are missing from calendars/ ({count}): {files}",
  areasWithoutDays:
    'These areas have no collection days, and show "Schedule not yet published": {areas}',
  checkPassed: "Version {version} in {path} is valid.",
  starterExists: "{path} already exists, and was left as it is.",
  starterWritten: "Wrote {path}. Replace its examples with your city's data, then run build on it.",
  noResults: "no results",
  similarItems: "similar",
  serving: "The app is at {url}\nPress Ctrl+C to stop.",
  portInUse: "Port {port} is in use. Choose another with --port.",
  appNotBuilt: 'The app is not built in {path}. Run "npm run build:web" first.',

  // Help
  helpProgram: "Publishes a city's waste calendar from spreadsheets.",
  helpLanguage: "language of the messages",
  helpInit: "write a starter workbook into a folder",
  helpBuild: "build a folder of sheets, or one workbook, into files to upload",
  helpOut: "the folder to write to, which holds the previous build",
  helpAllowAreas: "publish although areas of the previous build are gone",
  helpAllowDates: "publish although upcoming dates leave the calendar",
  helpCheck: "validate a content folder",
  helpSearch: "show what residents find for each line of standard input",
  helpFaq: "search the FAQs instead of the dictionary",
  helpJson: "print one line of JSON for each query",
  helpPreview: "show a content folder, or the sample city, in the app",
  helpPort: "the port to serve on",
  badPort: "Expected a number from 0 to 65535.",
};
